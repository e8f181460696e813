import type { ReactElement } from 'react';
import type { DraftSaveStatus } from '@/store/drafts';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Pill } from '@/components/atoms/Pill';

interface Props {
  status: DraftSaveStatus;
}

export function SaveStatusPill({ status }: Props): ReactElement {
  return (
    <View style={styles.container}>
      {status === 'saved' ? (
        <Pill label="Draft saved" />
      ) : (
        <Pill label="Not saved" tone="dangerText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: spacing.medium },
});
