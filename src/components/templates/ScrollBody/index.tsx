import type { ReactElement, ReactNode, Ref } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { PullToRefresh } from '@/components/molecules/PullToRefresh';
import { useScrollBottomPadding } from '@/components/templates/scrollBottomPadding';

interface Props {
  children: ReactNode;
  /** The space between children. Forms use `spacing.large`. */
  gap?: number;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({
  children,
  gap = spacing.medium,
  onRefresh,
  ref,
}: Props): ReactElement {
  const paddingBottom = useScrollBottomPadding();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      ref={ref}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
