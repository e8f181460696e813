import { defineTextField, optionalPhoneField } from '../formFields';

describe('form fields', () => {
  it('counts an emoji as one character', () => {
    expect(defineTextField({ maxLength: 2 }).safeParse('🔥🔥').success).toBe(true);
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
