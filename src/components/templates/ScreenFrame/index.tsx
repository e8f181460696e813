import type { ReactElement, ReactNode } from 'react';

import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/assets/theme';

interface Props {
  children: ReactNode;
}

/** Keeps a screen's content below the status bar and above the keyboard. */
export function ScreenFrame({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // Android draws edge to edge, so it needs the padding behavior as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.background, flex: 1 },
});
