import type { ReactElement } from 'react';

import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import { Sheet } from '@/components/organisms/Sheet';

interface Props<Value> {
  isVisible: boolean;
  onChange: (value: Value) => void;
  onClose: () => void;
  options: readonly { label: string; value: Value }[];
  title: string;
  value: Value;
}

export function OptionSheet<Value>({
  onChange,
  options,
  value,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View aria-label={sheetProps.title} role="radiogroup">
        {options.map((option) => (
          <Touchable
            aria-checked={option.value === value}
            key={String(option.value)}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
            role="radio"
            style={styles.option}
          >
            <AppText
              color={option.value === value ? 'accentText' : 'text'}
              style={styles.label}
              variant="bodyStrong"
            >
              {option.label}
            </AppText>
            {option.value === value && <CheckIcon color={colors.accentText} size={20} />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  option: {
    alignItems: 'center',
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.small,
  },
});
