import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { colors, radii, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';

interface Props<Value extends string> {
  label: string;
  onChange: (value: Value) => void;
  options: readonly { label: string; tone?: Tone; value: Value }[];
  value: Value | undefined;
}

export function SegmentedControl<Value extends string>({
  label,
  onChange,
  options,
  value,
}: Props<Value>): ReactElement {
  return (
    <View aria-label={label} role="radiogroup" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = option.tone ? tintColor(option.tone) : colors.surfaceRaised;
        return (
          <Touchable
            aria-checked={isSelected}
            hitSlop={{ bottom: 4, top: 4 }}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[styles.segment, isSelected && { backgroundColor }]}
          >
            <AppText
              color={isSelected ? (option.tone ?? 'text') : 'textSecondary'}
              isCentered
              variant="captionStrong"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    flexDirection: 'row',
    padding: 2,
  },
  segment: { borderRadius: radii.input - 2, flex: 1, justifyContent: 'center', minHeight: 44 },
});
