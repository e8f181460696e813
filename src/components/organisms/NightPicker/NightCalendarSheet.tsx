import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Touchable } from '@/components/atoms/Touchable';
import { Sheet } from '@/components/organisms/Sheet';
import { buildCalendarWeeks, parseNight, toNight } from '@/utils/nights';

interface Props {
  /** The latest night that can be picked. */
  currentNight: string;
  night: string;
  onChange: (night: string) => void;
  onClose: () => void;
}

export function NightCalendarSheet({
  currentNight,
  night,
  onChange,
  onClose,
}: Props): ReactElement {
  const [month, setMonth] = useState(() => parseNight(night).startOf('month'));
  const weeks = buildCalendarWeeks(month);

  function pickNight(pickedNight: string): void {
    onChange(pickedNight);
    onClose();
  }

  function renderDate(date: DateTime): ReactElement {
    const dateNight = toNight(date);
    if (!date.hasSame(month, 'month')) {
      return <View key={dateNight} style={styles.cell} />;
    }
    return (
      <Touchable
        aria-checked={dateNight === night}
        aria-label={date.toFormat('cccc d LLLL yyyy')}
        disabled={dateNight > currentNight}
        key={dateNight}
        onPress={() => pickNight(dateNight)}
        role="radio"
        style={[
          styles.cell,
          dateNight === currentNight && styles.currentCell,
          dateNight === night && styles.selectedCell,
        ]}
      >
        <AppText color={dateNight === night ? 'white' : 'text'} variant="bodyStrong">
          {date.day}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet isVisible onClose={onClose} title="Night starting on">
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeftIcon}
            label="Previous month"
            onPress={() => setMonth(month.minus({ months: 1 }))}
          />
          <AppText isCentered style={styles.column} variant="heading">
            {month.toFormat('LLLL yyyy')}
          </AppText>
          <IconButton
            icon={ChevronRightIcon}
            isDisabled={toNight(month.plus({ months: 1 })) > currentNight}
            label="Next month"
            onPress={() => setMonth(month.plus({ months: 1 }))}
          />
        </View>
        <View aria-hidden style={[styles.row, styles.weekdays]}>
          {weeks[0]?.map((date) => (
            <AppText
              color="textSecondary"
              isCentered
              key={date.weekday}
              style={styles.column}
              variant="label"
            >
              {date.toFormat('ccc')}
            </AppText>
          ))}
        </View>
        <View aria-label="Night starting on" role="radiogroup">
          {weeks.map((week, index) => (
            <View key={index} style={styles.row}>
              {week.map((date) => renderDate(date))}
            </View>
          ))}
        </View>
      </View>
      <Button label="Go to tonight" onPress={() => pickNight(currentNight)} variant="secondary" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Wider than the sheet's content, so that a date is 44 points wide on a 320-point screen.
  calendar: { marginHorizontal: -14 },
  cell: {
    alignItems: 'center',
    borderRadius: radii.input,
    flex: 1,
    justifyContent: 'center',
    minHeight: 44,
  },
  column: { flex: 1 },
  currentCell: { backgroundColor: colors.surfaceRaised },
  row: { alignItems: 'center', flexDirection: 'row' },
  selectedCell: { backgroundColor: colors.accent },
  weekdays: { paddingVertical: spacing.small },
});
