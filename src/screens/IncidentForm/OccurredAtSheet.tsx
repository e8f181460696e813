import type { ReactElement } from 'react';

import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Chip } from '@/components/atoms/Chip';
import { IconButton } from '@/components/atoms/IconButton';
import { TextField } from '@/components/molecules/TextField';
import { Sheet } from '@/components/organisms/Sheet';
import { useAccount } from '@/hooks/account/contexts';
import { formatAge, formatTime, toZonedTime } from '@/utils/timeFormats';
import { parseTimeOfDay } from '@/utils/timeOfDay';

const PRESET_AGES_MS = [0, 15, 60].map((minutes) => minutes * 60_000);

interface Props {
  occurredAt: string;
  onChange: (occurredAt: string) => void;
  onClose: () => void;
  timezone?: string;
}

export function OccurredAtSheet({ occurredAt, onChange, onClose, timezone }: Props): ReactElement {
  const { clock } = useAccount();
  const [day, setDay] = useState(() => toZonedTime(occurredAt, timezone));
  const [timeText, setTimeText] = useState(() => formatTime(occurredAt, timezone));
  const [errorMessage, setErrorMessage] = useState<string>();
  const isToday = day.hasSame(toZonedTime(clock.getTime(), timezone), 'day');

  function saveTime(time: number): void {
    onChange(new Date(time).toISOString());
    onClose();
  }

  function saveTypedTime(): void {
    const timeOfDay = parseTimeOfDay(timeText);
    const time = timeOfDay && day.set(timeOfDay).startOf('minute').toMillis();
    if (time === undefined) {
      setErrorMessage('Enter a 24-hour time, such as 0142 or 23:05');
    } else if (time > clock.getTime()) {
      setErrorMessage('That is in the future. For a time before midnight, go back one day.');
    } else {
      saveTime(time);
    }
  }

  function moveDay(days: number): void {
    setDay(day.plus({ days }));
    setErrorMessage(undefined);
  }

  return (
    <Sheet isVisible onClose={onClose} title="When it happened">
      <View style={styles.presets}>
        {PRESET_AGES_MS.map((ageMs) => (
          <Chip
            key={ageMs}
            label={ageMs === 0 ? 'Now' : formatAge(ageMs)}
            onPress={() => saveTime(clock.getTime() - ageMs)}
          />
        ))}
      </View>
      <View style={styles.day}>
        <IconButton icon={ChevronLeftIcon} label="Previous day" onPress={() => moveDay(-1)} />
        <AppText isCentered style={styles.dayLabel} variant="bodyStrong">
          {day.toFormat(isToday ? "'Today,' d LLL" : 'cccc, d LLL')}
        </AppText>
        <IconButton
          icon={ChevronRightIcon}
          isDisabled={isToday}
          label="Next day"
          onPress={() => moveDay(1)}
        />
      </View>
      <TextField
        errorMessage={errorMessage}
        hint="The site’s time. Type 0142 for 01:42."
        inputMode="numeric"
        label="Time"
        onChangeText={(text) => {
          setTimeText(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={saveTypedTime}
        selectTextOnFocus
        value={timeText}
      />
      <Button label="Set time" onPress={saveTypedTime} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    flexDirection: 'row',
  },
  dayLabel: { flex: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
