import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

import { performAction, pressControl } from '../../../dev/testing/renderApp';
import { createOnShiftRig } from '../../../dev/testing/TestRig';

describe.each([
  ['delivered', undefined],
  ['in flight', 'hang'],
])('a ping that is %s', (_state, fault) => {
  it.each(['Home', 'Patrol', 'Talk', 'History', 'Profile'])(
    'renders nothing on the %s tab',
    async (tabName) => {
      const rig = await createOnShiftRig();
      rig.server.setHandler('GET /history', () => ({ items: [], nextCursor: null }));
      const onRender = jest.fn();
      render(
        <Profiler id="app" onRender={onRender}>
          <App manager={rig.manager} />
        </Profiler>,
      );
      await pressControl(tabName, 'tab');
      await performAction(() => undefined, 5000);
      const pingCount = rig.server.getRequests('POST /pings').length;
      rig.server.setFault(fault, 'POST /pings');
      onRender.mockClear();

      await performAction(() => rig.phone.location.moveNorth(60));

      expect(rig.server.getRequests('POST /pings')).toHaveLength(pingCount + 1);
      expect(onRender).not.toHaveBeenCalled();
    },
  );
});
