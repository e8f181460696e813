import type { ReactElement, ReactNode } from 'react';
import type { ColorName } from '@/assets/theme';

import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';

interface Props {
  leading?: ReactNode;
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  subtitle?: null | string;
  subtitleLineLimit?: number;
  title: string;
  titleColor?: ColorName;
  trailing?: ReactNode;
}

export function ListRow({
  leading,
  onPress,
  subtitle,
  subtitleLineLimit,
  title,
  titleColor,
  trailing,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText color={titleColor} variant="bodyStrong">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color="textSecondary" numberOfLines={subtitleLineLimit} variant="caption">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <ChevronRightIcon color={colors.textSecondary} size={20} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1, gap: 2 },
});
