import { fieldRules } from '@/data/generated/fieldRules';

import { defineTextField, optionalPhoneField } from '../formFields';

const { description: descriptionRule, title: titleRule } = fieldRules.IncidentCreate;

describe('form fields', () => {
  it('counts an emoji as one character', () => {
    expect(defineTextField({ ...titleRule, maxLength: 2 }).safeParse('🔥🔥').success).toBe(true);
  });

  it.each(['\n', ' \r\n ', '\u2028', '\u2029', '\u0085', '\0'])(
    'replaces %j in a single-line field with a space',
    (separator) => {
      expect(defineTextField(titleRule).parse(`Gate${separator}forced`)).toBe('Gate forced');
    },
  );

  it("leaves no character that the server's single-line pattern refuses", () => {
    const text = String.fromCharCode(...Array.from({ length: 0x2100 }, (_, code) => code));

    const line = defineTextField({ ...titleRule, maxLength: text.length }).parse(text);

    expect(line).toMatch(new RegExp(titleRule.pattern));
  });

  it('treats a single line of control characters as empty', () => {
    expect(defineTextField(titleRule, 'Enter a title').safeParse('\u0085').success).toBe(false);
  });

  it('keeps the line breaks of a multiline field', () => {
    expect(defineTextField(descriptionRule).parse('Gate\nforced')).toBe('Gate\nforced');
  });

  it('removes NUL from a multiline field', () => {
    expect(defineTextField(descriptionRule).parse('Gate\0 forced')).toBe('Gate forced');
  });

  it('accepts a phone number pasted from Contacts', () => {
    expect(optionalPhoneField.parse('\u202A+44\u00A07700\u2011900123\u202C')).toBe(
      '+44 7700-900123',
    );
  });

  it('rejects a phone number with letters', () => {
    expect(optionalPhoneField.safeParse('call me').success).toBe(false);
  });
});
