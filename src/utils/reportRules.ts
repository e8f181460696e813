import type { PositionFix } from '@/adapters/location';
import type { CapturedFile } from '@/adapters/mediaCapture';
import type { Schemas } from '@/data/types';

type IncidentCreate = Schemas['IncidentCreate'];

export type AttachmentKind = Schemas['AttachmentKind'];

export interface LocalAttachment {
  durationS: null | number;
  id: string;
  kind: AttachmentKind;
  mime: string;
  /** Relative, for MediaFiles. */
  path: string;
  sizeBytes: number;
}

export interface ReportDraft {
  /** The evidence and, at most once, the signature. */
  attachments: LocalAttachment[];
  category: IncidentCreate['category'] | null;
  description: string;
  id: string;
  occurredAt: string;
  position: null | PositionFix;
  /** The server's errorCode, when it refused the report. */
  refusalCode?: string;
  severity: IncidentCreate['severity'];
  shiftId: null | string;
  siteId: string;
  title: string;
  updatedAt: string;
}

export type SubmittedReport = ReportDraft & { category: IncidentCreate['category'] };

export const MAX_EVIDENCE_COUNT = 5;
export const MAX_DURATIONS_S = { audio: 180, video: 60 } as const;
const DURATION_TOLERANCE_S = 1;
const MAX_FILE_BYTES = 100 * 1024 * 1024;

/** Players on iOS choose their decoder by the extension. */
const FILE_TYPES: Record<string, { extension: string; kind: AttachmentKind }> = {
  'audio/mp4': { extension: 'm4a', kind: 'audio' },
  'image/jpeg': { extension: 'jpg', kind: 'photo' },
  'image/png': { extension: 'png', kind: 'photo' },
  'video/mp4': { extension: 'mp4', kind: 'video' },
  'video/quicktime': { extension: 'mov', kind: 'video' },
};

export const ATTACHMENT_PROBLEMS = {
  alarmRinging: 'Recording is off while the SOS alarm rings.',
  audioTooLong: 'Audio max 3 min',
  captureFailed: 'That did not work. Please try again.',
  fileTooLarge: 'File max 100 MB',
  notSaved: 'The file could not be saved. Free some space on the phone and try again.',
  tooMany: 'Up to 5 attachments',
  unsupportedType: 'Choose a JPEG or PNG photo, or an MP4 or MOV video',
  videoTooLong: 'Video max 60 s',
} as const;

export type AttachmentProblem = keyof typeof ATTACHMENT_PROBLEMS;

export function getFileType({ mime }: CapturedFile): (typeof FILE_TYPES)[string] | undefined {
  return FILE_TYPES[mime];
}

export function getEvidence({ attachments }: ReportDraft): LocalAttachment[] {
  return attachments.filter(({ kind }) => kind !== 'image_signature');
}

export function getSignature({ attachments }: ReportDraft): LocalAttachment | undefined {
  return attachments.find(({ kind }) => kind === 'image_signature');
}

/** The first limit that adding `attachment` to `draft` would break: duration, size, then count. */
export function findAttachmentProblem(
  draft: ReportDraft,
  { durationS, kind, sizeBytes }: LocalAttachment,
): AttachmentProblem | undefined {
  const isTimed = kind === 'audio' || kind === 'video';
  if (isTimed && (durationS ?? 0) > MAX_DURATIONS_S[kind] + DURATION_TOLERANCE_S) {
    return `${kind}TooLong`;
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    return 'fileTooLarge';
  }
  if (kind !== 'image_signature' && getEvidence(draft).length >= MAX_EVIDENCE_COUNT) {
    return 'tooMany';
  }
  return undefined;
}

export function formatDraftTitle({ title }: ReportDraft): string {
  return title.trim() || 'Untitled report';
}
