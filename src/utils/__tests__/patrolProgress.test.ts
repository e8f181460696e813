import { buildCheckpoint } from '../../../dev/testing/records';
import { computePatrolProgress } from '../patrolProgress';

const CHECKPOINTS = [1, 2, 3].map((order) => buildCheckpoint(order));

function computeProgress(orders) {
  return computePatrolProgress(
    CHECKPOINTS,
    orders.map((order) => ({ checkpointId: `checkpoint-${order}` })),
  );
}

describe('computePatrolProgress', () => {
  it('counts a checkpoint once', () => {
    expect(computeProgress([1, 2, 1]).scannedCount).toBe(2);
  });

  it('chooses the stop after the last scan, not a skipped one', () => {
    expect(computeProgress([2]).nextStop.checkpoint.order).toBe(3);
  });

  it('returns to a skipped checkpoint at the end', () => {
    expect(computeProgress([2, 3]).nextStop.checkpoint.order).toBe(1);
  });
});
