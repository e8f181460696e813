import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';

interface Props {
  icon: LucideIcon;
  message: string;
  onPress?: () => void;
  tone?: Tone;
}

export function NoticeBanner({
  icon: Icon,
  message,
  onPress,
  tone = 'warning',
}: Props): ReactElement {
  const style = [styles.banner, { backgroundColor: tintColor(tone, 0.12) }];
  const content = (
    <>
      <Icon color={colors[tone]} size={18} />
      <AppText color={tone} style={styles.message} variant="captionStrong">
        {message}
      </AppText>
      {onPress && <ChevronRightIcon color={colors[tone]} size={18} />}
    </>
  );
  return onPress ? (
    <Touchable hitSlop={2} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: 10,
    minHeight: 44,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
  },
  message: { flex: 1 },
});
