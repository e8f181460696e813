import type { ReactElement, Ref } from 'react';
import type { TextInputProps } from 'react-native';

import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fontFamilies, radii, spacing, textVariants, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { InlineError } from '@/components/atoms/InlineError';
import { countCharacters } from '@/utils/textFormats';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  /** Shows a counter. Longer text is kept and reported by the form, never cut. */
  characterLimit?: number;
  errorMessage?: string;
  hint?: string;
  label: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  characterLimit,
  errorMessage,
  hint,
  label,
  onBlur,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCharacters(props.value ?? '');

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText color="textSecondary" style={styles.label} variant="overline">
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            color={characterCount > characterLimit ? 'dangerText' : 'textSecondary'}
            variant="caption"
          >
            {characterCount.toLocaleString('en-US')}/{characterLimit.toLocaleString('en-US')}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(errorMessage) && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={tintColor('textSecondary', 0.75)}
          selectionColor={colors.accentText}
          {...props}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={() => setIsFocused(true)}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        {secureTextEntry && (
          <IconButton
            color="textSecondary"
            icon={isRevealed ? EyeOffIcon : EyeIcon}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <InlineError message={errorMessage} />
      {hint !== undefined && !errorMessage && (
        <AppText color="textSecondary" variant="caption">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
  },
  field: { gap: 6 },
  focusedBox: { borderColor: colors.accentText },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fontFamilies.medium,
    fontSize: textVariants.body.fontSize,
    minHeight: 50,
    minWidth: 0,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  invalidBox: { borderColor: colors.dangerText },
  label: { flex: 1 },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
});
