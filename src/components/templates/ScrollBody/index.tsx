import type { ReactElement, ReactNode } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { PullToRefresh } from '@/components/molecules/PullToRefresh';
import { useScrollBottomPadding } from '@/components/templates/scrollBottomPadding';

interface Props {
  children: ReactNode;
  /** The space between children. Forms use `spacing.large`. */
  gap?: number;
  isScrollEnabled?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({
  children,
  gap = spacing.medium,
  isScrollEnabled,
  onRefresh,
}: Props): ReactElement {
  const paddingBottom = useScrollBottomPadding();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      scrollEnabled={isScrollEnabled}
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
