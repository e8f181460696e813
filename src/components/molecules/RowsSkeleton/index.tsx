import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';
import { RowGroup } from '@/components/molecules/RowGroup';

interface Props {
  rowCount?: number;
}

export function RowsSkeleton({ rowCount = 4 }: Props): ReactElement {
  return (
    <View accessible aria-label="Loading" role="progressbar">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock height={40} width={40} />
            <View style={styles.lines}>
              <SkeletonBlock height={14} width="55%" />
              <SkeletonBlock height={10} width="35%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.small },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
});
