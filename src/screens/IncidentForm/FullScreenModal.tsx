import type { ReactElement, ReactNode } from 'react';

import XIcon from 'lucide-react-native/icons/x';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';

interface Props {
  /** At the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
  onClose: () => void;
  title: string;
}

/** Covers the form. Nothing in it scrolls, and the stack's back swipe does not reach it. */
export function FullScreenModal({ accessory, children, onClose, title }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
    >
      <View
        style={[
          styles.screen,
          { paddingBottom: Math.max(insets.bottom, spacing.large), paddingTop: insets.top },
        ]}
      >
        <View style={styles.header}>
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
          <AppText role="heading" style={styles.title} variant="heading">
            {title}
          </AppText>
          {accessory}
        </View>
        <View style={styles.body}>{children}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.medium, paddingHorizontal: spacing.gutter },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.tiny, padding: spacing.small },
  screen: { backgroundColor: colors.background, flex: 1 },
  title: { flex: 1 },
});
