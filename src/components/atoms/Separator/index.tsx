import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { tintColor } from '@/assets/theme';

export function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { backgroundColor: tintColor('border', 0.7), height: 1 },
});
