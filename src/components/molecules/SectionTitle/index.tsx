import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

interface Props {
  title: string;
}

export function SectionTitle({ title }: Props): ReactElement {
  return (
    <AppText color="textSecondary" role="heading" style={styles.title} variant="overline">
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.small },
});
