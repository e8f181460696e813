import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { formatInitials } from '@/utils/textFormats';

interface Props {
  name: string;
  size?: number;
}

export function InitialsAvatar({ name, size = 40 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { height: size, width: size }]}>
      <AppText
        allowFontScaling={false}
        color="accentText"
        variant={size > 56 ? 'title' : 'bodyStrong'}
      >
        {formatInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.round,
    justifyContent: 'center',
  },
});
