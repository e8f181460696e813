import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { tintColor } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A button on the red background. */
export function OverlayButton(props: Props): ReactElement {
  return <Button {...props} style={styles.button} variant="secondary" />;
}

const styles = StyleSheet.create({
  button: { backgroundColor: tintColor('black', 0.28) },
});
