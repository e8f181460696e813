import type { ReactElement } from 'react';

import SirenIcon from 'lucide-react-native/icons/siren';
import VolumeOffIcon from 'lucide-react-native/icons/volume-off';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccount, useAccountState } from '@/hooks/account/contexts';

export function TestAlarmRow(): ReactElement {
  const { alarm } = useAccount().sos;
  const isTesting = useAccountState((state) => state.sos.isTestingAlarm);
  return (
    <ListRow
      leading={<IconTile icon={isTesting ? VolumeOffIcon : SirenIcon} tone="warning" />}
      onPress={() => (isTesting ? alarm.stopTest() : alarm.startTest())}
      subtitle={'Loud. Nobody is alerted.'}
      title={isTesting ? 'Stop the test' : 'Test the alarm'}
    />
  );
}
