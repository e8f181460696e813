import type { Checkpoint } from '@/data/checkpoints';
import type { ShiftScan } from './patrolProgress';

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const DUPLICATE_WINDOW_MS = 2 * 60_000;

/** A guard's phone holds only the hashes, so it cannot produce a code that it has not seen. */
export function hashQrPayload(qrPayload: string): string {
  return bytesToHex(sha256(utf8ToBytes(qrPayload.trim())));
}

export function isCodeOfSite(qrPayload: string, siteId: string): boolean {
  return qrPayload.trim().startsWith(`chk:${siteId}:`);
}

export function findCheckpointByCode(
  checkpoints: Checkpoint[],
  qrPayload: string,
): Checkpoint | undefined {
  const hash = hashQrPayload(qrPayload);
  return checkpoints.find((checkpoint) => checkpoint.active && checkpoint.qrPayloadSha256 === hash);
}

/** The scan of the same checkpoint within two minutes of `scannedAt`, if there is one. */
export function findRecentScan(
  scans: ShiftScan[],
  checkpointId: string,
  scannedAt: string,
): ShiftScan | undefined {
  return scans.find(
    (scan) =>
      scan.checkpointId === checkpointId &&
      Math.abs(Date.parse(scannedAt) - Date.parse(scan.scannedAt)) < DUPLICATE_WINDOW_MS,
  );
}
