import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import { useNavigation } from '@react-navigation/native';
import SirenIcon from 'lucide-react-native/icons/siren';

import { IconTile } from '@/components/atoms/IconTile';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccount } from '@/hooks/account/contexts';
import { formatAcknowledgement, formatShiftTimes, formatSosOutcome } from '@/utils/recordLabels';
import { RESPONSE_PRESETS } from '@/utils/responsePresets';
import { formatTime } from '@/utils/timeFormats';

interface SosOutcomeRowProps {
  alert: Schemas['SummarySosAlert'];
  timezone: string;
}

/** An admin can open the alert. A secretary sees only its outcome. */
export function SosOutcomeRow({ alert, timezone }: SosOutcomeRowProps): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useAccount().role === 'admin';
  return (
    <ListRow
      leading={<IconTile icon={SirenIcon} tone="dangerText" />}
      onPress={isAdmin ? () => navigation.navigate('SosDetail', { alertId: alert.id }) : undefined}
      subtitle={[
        `${alert.guardName}, ${formatTime(alert.startedAt, timezone)}`,
        formatSosOutcome(alert, timezone),
      ].join('\n')}
      title="SOS"
      trailing={alert.state === 'resolved' ? undefined : <Pill label="Open" tone="dangerText" />}
    />
  );
}

interface QuickResponseRowProps {
  response: Schemas['SummaryQuickResponse'];
  timezone: string;
}

export function QuickResponseRow({ response, timezone }: QuickResponseRowProps): ReactElement {
  const { icon, label, tone } = RESPONSE_PRESETS[response.preset];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      subtitle={[
        `${response.guardName}, ${formatTime(response.sentAt, timezone)}`,
        ...(response.note ? [`“${response.note}”`] : []),
        formatAcknowledgement(response.ackByName),
      ].join('\n')}
      title={label}
    />
  );
}

interface ShiftRowProps {
  shift: Schemas['SummaryShift'];
  timezone: string;
}

export function ShiftRow({ shift, timezone }: ShiftRowProps): ReactElement {
  const isActive = shift.status === 'active';
  return (
    <ListRow
      leading={<InitialsAvatar name={shift.guardName} />}
      subtitle={[
        formatShiftTimes(shift, timezone),
        ...(isActive ? ['Still on shift'] : []),
        ...(shift.status === 'auto_ended' ? ['Ended automatically'] : []),
        ...(isActive || shift.isSynced ? [] : ['The phone has not finished syncing']),
      ].join('\n')}
      title={shift.guardName}
    />
  );
}
