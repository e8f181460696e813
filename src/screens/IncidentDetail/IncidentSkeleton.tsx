import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/assets/theme';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';

export function IncidentSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading" role="progressbar" style={styles.blocks}>
      <SkeletonBlock height={26} width="75%" />
      <SkeletonBlock height={22} width="55%" />
      <SkeletonBlock height={42} />
      <SkeletonBlock borderRadius={radii.card} height={132} />
      <SkeletonBlock borderRadius={radii.card} height={64} />
      <SkeletonBlock borderRadius={radii.card} height={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.medium },
});
