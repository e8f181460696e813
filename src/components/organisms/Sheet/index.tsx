import type { ReactElement, ReactNode } from 'react';

import { useContext } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ModalSuppressionContext } from '@/components/templates/modalSuppression';

interface Props {
  children: ReactNode;
  /** The main action, fixed below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  isVisible: boolean;
  onClose: () => void;
  subtitle?: string;
  title: string;
}

/** A bottom sheet. iOS presents one modal at a time, so do not open one as another closes. */
export function Sheet({
  children,
  footer,
  isVisible,
  onClose,
  subtitle,
  title,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isSuppressed = useContext(ModalSuppressionContext);
  const isMotionReduced = useReducedMotion();
  const bottomPadding = insets.bottom + spacing.gutter;
  return (
    <Modal
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={isVisible && !isSuppressed}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            aria-label="Close"
            onPress={onClose}
            role="button"
            style={[styles.dismissArea, { minHeight: insets.top + sizes.touchTarget }]}
          />
          <View style={styles.sheet}>
            <View style={styles.handle} />
            <ScrollView
              bounces={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: footer ? 0 : bottomPadding },
              ]}
              keyboardShouldPersistTaps="handled"
            >
              <View style={styles.titles}>
                <AppText role="heading" variant="subtitle">
                  {title}
                </AppText>
                {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
              </View>
              {children}
            </ScrollView>
            {Boolean(footer) && (
              <View style={[styles.content, { paddingBottom: bottomPadding }]}>{footer}</View>
            )}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: tintColor('black', 0.65), flex: 1 },
  container: { flex: 1 },
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.medium },
  dismissArea: { flex: 1 },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.round,
    height: 4,
    marginTop: spacing.small,
    width: 40,
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    overflow: 'hidden',
  },
  titles: { gap: spacing.tiny, marginBottom: spacing.tiny },
});
