import { getErrorCode, UNREACHABLE } from '@/data/ApiError';

import { ATTACHMENT_PROBLEMS } from './reportRules';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

/** The user's words for each error code. */
const MESSAGES_BY_CODE: Record<string, string> = {
  attachment_locked: 'This file is already stored and cannot be replaced.',
  audio_too_long: ATTACHMENT_PROBLEMS.audioTooLong,
  body_too_large: 'It is too large to send.',
  closing_note_required: 'Write a closing note.',
  email_in_use: 'This e-mail address already has an account.',
  file_missing: 'The file is no longer on this phone.',
  file_too_large: ATTACHMENT_PROBLEMS.fileTooLarge,
  forbidden: 'Your role does not allow this.',
  invalid_code: 'This code is wrong or has expired. Check the code and the e-mail address.',
  invalid_credentials: 'Incorrect e-mail or password',
  invalid_request: 'Some of the details were not accepted. Check them and try again.',
  invalid_status_change: 'Another admin has already changed this incident.',
  invitation_accepted: 'They have already accepted their invitation.',
  last_admin: 'A site needs at least one admin. Add another admin first.',
  media_storage_unavailable: 'The server cannot store files at the moment.',
  not_found: 'It was removed, or you no longer have access to it.',
  outside_shift: 'It was made outside your shift.',
  request_handled: 'This request has already been answered.',
  sos_active: 'They have an SOS that nobody has acknowledged. Answer it first.',
  sos_open:
    "An SOS is open on this phone. Sign in as the guard who raised it, or hold “I'm safe” first.",
  sos_unsent: 'You can sign out once your admins know that you are safe.',
  too_many_attachments: ATTACHMENT_PROBLEMS.tooMany,
  too_many_attempts: 'Too many attempts. Wait 15 minutes, then try again.',
  too_many_checkpoints: 'This site has reached its limit of 500 checkpoints.',
  truncated_file: 'The file is incomplete or damaged.',
  unauthenticated: 'Please sign in again.',
  unknown_checkpoint: 'The code had been replaced, or the checkpoint switched off.',
  [UNREACHABLE]: 'No connection. Check your network and try again.',
  unsupported_media: 'This type of file is not supported.',
  user_has_other_sites:
    'They also work at another admin’s site. Only an admin of all their sites can deactivate or delete them.',
  video_too_long: ATTACHMENT_PROBLEMS.videoTooLong,
  wrong_password: 'Your current password is incorrect.',
};

export function describeErrorCode(errorCode = ''): string {
  return MESSAGES_BY_CODE[errorCode] ?? DEFAULT_MESSAGE;
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
