import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

interface Props {
  children: ReactNode;
  label: string;
  /** At the right of the label, such as a count. */
  note?: string;
}

export function LabeledField({ children, label, note }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText color="textSecondary" variant="overline">
          {label}
        </AppText>
        <AppText color="textSecondary" variant="caption">
          {note}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  labels: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
