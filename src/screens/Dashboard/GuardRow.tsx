import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';
import type { TrackedGuard } from './guardPositions';

import BatteryLowIcon from 'lucide-react-native/icons/battery-low';
import BatteryMediumIcon from 'lucide-react-native/icons/battery-medium';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { announceError } from '@/components/molecules/toast';
import { useAccount } from '@/hooks/account/contexts';
import { formatAge, formatDuration } from '@/utils/timeFormats';

const LOW_BATTERY_LEVEL = 0.15;

interface Props {
  guard: TrackedGuard;
  now: number;
  /** Given when the list spans several sites. */
  siteName: string | undefined;
}

function describeStatus(guard: TrackedGuard, now: number): { text: string; tone: Tone } {
  const { lastSeenAt, positionAgeMs, positionAt, status } = guard;
  const seen = lastSeenAt ? `seen ${formatAge(now - Date.parse(lastSeenAt))}` : 'not seen yet';
  switch (status) {
    case 'live':
      return { text: `Live, ${seen}`, tone: 'success' };
    case 'sos':
      return { text: `SOS, ${seen}`, tone: 'dangerText' };
    case 'stale':
      return lastSeenAt === positionAt
        ? { text: `Stale, ${seen}`, tone: 'warning' }
        : { text: `No GPS for ${formatDuration(positionAgeMs ?? 0)}, ${seen}`, tone: 'warning' };
    case 'unlocated':
      return { text: `No position, ${seen}`, tone: 'warning' };
  }
}

export function GuardRow({ guard, now, siteName }: Props): ReactElement {
  const { adminAlerts } = useAccount();
  const { battery, name, phone, scannedCount, totalCount } = guard;
  const { text, tone } = describeStatus(guard, now);
  const isBatteryLow = battery !== null && battery <= LOW_BATTERY_LEVEL;
  const BatteryIcon = isBatteryLow ? BatteryLowIcon : BatteryMediumIcon;
  const batteryTone = isBatteryLow ? 'warning' : 'textSecondary';
  const batteryText = `${Math.round((battery ?? 0) * 100)}%`;

  return (
    <View style={styles.row}>
      <InitialsAvatar name={name} />
      <View style={styles.texts}>
        <AppText numberOfLines={2} variant="bodyStrong">
          {name}
        </AppText>
        <AppText color={tone} variant="caption">
          {text}
        </AppText>
        <View style={styles.facts}>
          <View
            accessible
            aria-label={`${scannedCount} of ${totalCount} checkpoints`}
            role="img"
            style={styles.fact}
          >
            <CircleCheckIcon color={colors.textSecondary} size={14} />
            <AppText color="textSecondary" variant="caption">
              {scannedCount}/{totalCount}
            </AppText>
          </View>
          {battery !== null && (
            <View accessible aria-label={`Battery ${batteryText}`} role="img" style={styles.fact}>
              <BatteryIcon color={colors[batteryTone]} size={16} />
              <AppText color={batteryTone} variant="caption">
                {batteryText}
              </AppText>
            </View>
          )}
          {siteName !== undefined && (
            <AppText color="textSecondary" numberOfLines={1} style={styles.site} variant="caption">
              {siteName}
            </AppText>
          )}
        </View>
      </View>
      {phone ? (
        <IconButton
          backgroundColor={tintColor('accentText')}
          color="accentText"
          icon={PhoneIcon}
          label={`Call ${name}`}
          onPress={() => adminAlerts.callGuard(phone).catch(announceError)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'center', flexDirection: 'row', gap: spacing.tiny },
  facts: { columnGap: 10, flexDirection: 'row', flexWrap: 'wrap' },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  site: { flexShrink: 1 },
  texts: { flex: 1, gap: 2 },
});
