import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { QueueItemType } from '@/services/sync/types';
import type { UnsentEntry } from './unsentEntries';

import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import ScanQrCodeIcon from 'lucide-react-native/icons/scan-qr-code';
import SirenIcon from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccount } from '@/hooks/account/contexts';
import { describeErrorCode } from '@/utils/errorMessages';
import { formatWeekdayTime } from '@/utils/timeFormats';

const ICONS_BY_TYPE: Partial<Record<QueueItemType, LucideIcon>> = {
  ping: MapPinIcon,
  scan: ScanQrCodeIcon,
  shiftEnd: ClockIcon,
  shiftStart: ClockIcon,
};

interface Props {
  entry: UnsentEntry;
  onDiscard: () => void;
  timezone: string | undefined;
}

export function UnsentRow({ entry, onDiscard, timezone }: Props): ReactElement {
  const { blockerLabel, createdAt, failureCode, ids, label, queue, type } = entry;
  const isSos = queue === useAccount().queues.sos;
  const time = formatWeekdayTime(createdAt, timezone);

  if (!failureCode) {
    const icon = isSos ? SirenIcon : (ICONS_BY_TYPE[type] ?? CloudUploadIcon);
    const status = blockerLabel ? `Waiting for “${blockerLabel}”` : 'Waiting';
    return (
      <ListRow
        leading={<IconTile icon={icon} tone={isSos ? 'dangerText' : 'accentText'} />}
        subtitle={`${status} since ${time}`}
        title={label}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={<IconTile icon={CircleAlertIcon} tone="dangerText" />}
        subtitle={`Not accepted, ${time}`}
        title={label}
      />
      <AppText color="dangerText" variant="caption">
        {describeErrorCode(failureCode)}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Retry"
          onPress={() => ids.forEach((id) => void queue.retryItem(id))}
          style={styles.action}
          variant="secondary"
        />
        <Button label="Discard" onPress={onDiscard} style={styles.action} variant="danger" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { borderRadius: radii.input, flex: 1, minHeight: sizes.touchTarget },
  actions: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingBottom: spacing.large,
    paddingTop: spacing.medium,
  },
});
