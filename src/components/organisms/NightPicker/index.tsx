import type { ReactElement } from 'react';

import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { Surface } from '@/components/atoms/Surface';
import { Touchable } from '@/components/atoms/Touchable';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { addNights, formatNight, getCurrentNight } from '@/utils/nights';

import { NightCalendarSheet } from './NightCalendarSheet';

interface Props {
  /** Under the night's name, such as the hours that it covers. */
  caption: string;
  night: string;
  onChange: (night: string) => void;
  timezone: string;
}

export function NightPicker({
  caption,
  night,
  onChange,

  timezone,
}: Props): ReactElement {
  const currentNight = getCurrentNight(useCurrentTime(60_000), timezone);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const title = formatNight(night, currentNight);

  return (
    <Surface style={styles.picker}>
      <IconButton
        icon={ChevronLeftIcon}
        label="Previous night"
        onPress={() => onChange(addNights(night, -1))}
      />
      <Touchable
        aria-label={`Choose a night: ${title}, ${caption}`}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.titles}
      >
        <AppText isCentered variant="bodyStrong">
          {title}
        </AppText>
        <View style={styles.caption}>
          <CalendarIcon color={colors.accentText} size={14} />
          <AppText color="textSecondary" style={styles.captionText} variant="caption">
            {caption}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={ChevronRightIcon}
        isDisabled={night >= currentNight}
        label="Next night"
        onPress={() => onChange(addNights(night, 1))}
      />
      {isCalendarOpen && (
        <NightCalendarSheet
          currentNight={currentNight}
          night={night}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', flexDirection: 'row', gap: 6, justifyContent: 'center' },
  captionText: { flexShrink: 1 },
  picker: { alignItems: 'center', flexDirection: 'row', gap: 0, padding: 0 },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.small,
  },
});
