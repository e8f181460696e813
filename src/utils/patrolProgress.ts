import type { Checkpoint } from '@/data/checkpoints';

export interface ShiftScan {
  checkpointId: string;
  id: string;
  scannedAt: string;
}

export interface PatrolStop {
  checkpoint: Checkpoint;
  lastScan?: ShiftScan;
}

export interface PatrolProgress {
  /** The stop scanned most recently. */
  lastStop?: PatrolStop;
  /** The first unscanned stop after `lastStop`, or else the first that was skipped. */
  nextStop?: PatrolStop;
  scannedCount: number;
  /** The active checkpoints, in patrol order. */
  stops: PatrolStop[];
}

/** `scans` is oldest first. */
export function computePatrolProgress(
  checkpoints: Checkpoint[],
  scans: ShiftScan[],
): PatrolProgress {
  const lastScans = new Map(scans.map((scan) => [scan.checkpointId, scan]));
  const stops = checkpoints
    .filter((checkpoint) => checkpoint.active)
    .map((checkpoint) => ({ checkpoint, lastScan: lastScans.get(checkpoint.id) }));
  const lastIndex = stops.findIndex((stop) => stop.checkpoint.id === scans.at(-1)?.checkpointId);
  return {
    lastStop: stops[lastIndex],
    nextStop: [...stops.slice(lastIndex + 1), ...stops].find((stop) => !stop.lastScan),
    scannedCount: stops.filter((stop) => stop.lastScan).length,
    stops,
  };
}
