import { formatShiftTimes, formatSosOutcome } from '../recordLabels';

describe('recordLabels', () => {
  it('gives a duration that agrees with the displayed times', () => {
    const shift = { endedAt: '2027-01-08T23:02:10Z', startedAt: '2027-01-08T20:00:50Z' };

    expect(formatShiftTimes(shift, 'UTC')).toBe('20:00 to 23:02 · 3 h 2 min');
  });

  it('does not call a guard safe when an admin closed the SOS', () => {
    const alert = { ackByName: 'Daniel', closedByAdmin: true, resolvedAt: '2027-01-08T22:20:00Z' };

    expect(formatSosOutcome(alert, 'UTC')).toBe(
      'Acknowledged by Daniel. Closed by an admin at 22:20',
    );
  });
});
