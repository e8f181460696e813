import { MINUTE_MS } from '../../../../dev/testing/sync';
import { buildGuardPins, buildTrackedGuards } from '../guardPositions';
import { buildGuard, formatPastTime } from './guards';

describe('guard positions', () => {
  function buildPins(guards, alertAgeMs) {
    const positionAt = formatPastTime(alertAgeMs);
    const alerts = [{ guardId: 'Amara', guardName: 'Amara', lat: 52, lng: 1, positionAt }];
    return buildGuardPins(buildTrackedGuards(guards, alerts, Date.now()), alerts);
  }

  it('lists an SOS first, then stale guards', () => {
    const guards = [buildGuard('Live'), buildGuard('Stale', 6 * MINUTE_MS), buildGuard('Amara')];

    const trackedGuards = buildTrackedGuards(guards, [{ guardId: 'Amara' }], Date.now());

    expect(trackedGuards.map(({ name }) => name)).toEqual(['Amara', 'Stale', 'Live']);
  });

  it.each([
    [0, 52],
    [2 * MINUTE_MS, 51.5],
  ])('puts one red pin at the newer position when the alert is %i ms old', (ageMs, lat) => {
    expect(buildPins([buildGuard('Amara', MINUTE_MS)], ageMs)).toMatchObject([
      { color: 'danger', lat },
    ]);
  });

  it('gives a red pin to a guard with an SOS and no shift', () => {
    expect(buildPins([], 0)).toMatchObject([{ color: 'danger', label: 'Amara, SOS' }]);
  });
});
