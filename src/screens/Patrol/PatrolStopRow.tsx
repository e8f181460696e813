import type { ReactElement } from 'react';
import type { PatrolStop } from '@/utils/patrolProgress';

import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccount } from '@/hooks/account/contexts';
import { useQueueValue } from '@/hooks/sync';
import { formatTime } from '@/utils/timeFormats';

interface Props {
  isInRound: boolean;
  isNext: boolean;
  stop: PatrolStop;
  stopNumber: number;
  timezone: string | undefined;
}

export function PatrolStopRow({
  isInRound,
  isNext,
  stop: { checkpoint, lastScan },
  stopNumber,
  timezone,
}: Props): ReactElement {
  const { queues } = useAccount();
  const isUnsent = useQueueValue(queues.records, (queue) =>
    Boolean(lastScan && queue.getItem(lastScan.id)),
  );

  if (lastScan) {
    return (
      <ListRow
        leading={<IconTile icon={CheckIcon} tone="success" />}
        subtitle={`Scanned ${formatTime(lastScan.scannedAt, timezone)}`}
        title={checkpoint.name}
        trailing={isUnsent && <Pill label="To send" tone="warning" />}
      />
    );
  }
  return (
    <ListRow
      leading={
        <View style={[styles.number, isNext && styles.nextNumber]}>
          <AppText
            allowFontScaling={false}
            color={isNext ? 'white' : 'textSecondary'}
            variant="bodyStrong"
          >
            {stopNumber}
          </AppText>
        </View>
      }
      subtitle={
        checkpoint.instructions ?? (isInRound ? 'Not scanned this round' : 'Not scanned yet')
      }
      title={checkpoint.name}
      trailing={isNext && <Pill label="Next" tone="accentText" />}
    />
  );
}

const styles = StyleSheet.create({
  nextNumber: { backgroundColor: colors.accent },
  number: {
    alignItems: 'center',
    backgroundColor: tintColor('textSecondary'),
    borderRadius: radii.input,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
