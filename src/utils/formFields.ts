import * as z from 'zod';

import { fieldRules } from '@/data/generated/fieldRules';

import { countCharacters } from './textFormats';

interface TextRule {
  maxLength: number;
  pattern: string;
}

/** Replaces each run of line breaks and control characters, and its adjacent spaces, with a space. */
function normalizeSingleLine(text: string): string {
  return text.replace(/ *[\p{Cc}\u2028\u2029][\p{Cc}\s]*/gu, ' ');
}

function normalizeMultiline(text: string): string {
  return text.replace(/\0/g, '');
}

/**
 * Trimmed text within the server's `maxLength`, without the invisible characters that pasted text
 * can hold and the server refuses. It is required when `emptyMessage` is given.
 */
export function defineTextField(rule: TextRule, emptyMessage?: string): z.ZodString {
  const isMultiline = new RegExp(rule.pattern).test('\n');
  return z
    .string()
    .overwrite(isMultiline ? normalizeMultiline : normalizeSingleLine)
    .trim()
    .min(emptyMessage ? 1 : 0, emptyMessage)
    .refine(
      (text) => countCharacters(text) <= rule.maxLength,
      `Use at most ${rule.maxLength.toLocaleString('en-US')} characters`,
    );
}

export const emailField = defineTextField(
  fieldRules.LoginRequest.email,
  'Enter an e-mail address',
).regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address such as name@example.com');

const passwordRule = fieldRules.PasswordResetConfirmation.password;

export const NEW_PASSWORD_HINT = `At least ${passwordRule.minLength} characters`;

export const newPasswordField = z
  .string()
  .refine(
    (text) => countCharacters(text) >= passwordRule.minLength,
    `Use at least ${passwordRule.minLength} characters`,
  )
  .refine(
    (text) => countCharacters(text) <= passwordRule.maxLength,
    `Use at most ${passwordRule.maxLength} characters`,
  );

const phoneRule = fieldRules.ProfileUpdate.phone;

export const optionalPhoneField = defineTextField(phoneRule)
  // A number pasted from Contacts carries direction marks, no-break spaces and typographic dashes.
  .overwrite((text) =>
    text
      .replace(/[\u200E\u200F\u202A-\u202E]/g, '')
      .replace(/\s/g, ' ')
      .replace(/[\u2010-\u2015]/g, '-'),
  )
  .refine(
    (text) => text === '' || new RegExp(phoneRule.pattern).test(text),
    'Enter a number such as +44 7700 900123',
  );
