import { buildCheckpoint } from '../../../dev/testing/records';
import { computePatrolProgress } from '../patrolProgress';

const CHECKPOINTS = [1, 2, 3].map((order) => buildCheckpoint(order));

function computeAfterScans(orders) {
  return computePatrolProgress(
    CHECKPOINTS,
    orders.map((order) => ({ checkpointId: `checkpoint-${order}` })),
  );
}

describe('computePatrolProgress', () => {
  it('counts a checkpoint once', () => {
    expect(computeAfterScans([1, 2, 1]).scannedCount).toBe(2);
  });

  it('points past a skipped checkpoint', () => {
    expect(computeAfterScans([2]).nextStop.checkpoint.order).toBe(3);
  });

  it('returns to a skipped checkpoint at the end', () => {
    expect(computeAfterScans([2, 3]).nextStop.checkpoint.order).toBe(1);
  });
});
