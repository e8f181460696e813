import type { ReactElement, ReactNode } from 'react';

import CloseIcon from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { ModalSuppressionContext } from '@/components/templates/modalSuppression';
import { ScreenFrame } from '@/components/templates/ScreenFrame';

interface Props {
  children: ReactNode;
  isVisible: boolean;
  onClose: () => void;
  title: string;
}

/** A larger view of a part of the screen. Its children are mounted only while it is visible. */
export function FullScreenModal({ children, isVisible, onClose, title }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isSuppressed = useContext(ModalSuppressionContext);
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      visible={isVisible && !isSuppressed}
    >
      <ScreenFrame>
        <View style={styles.header}>
          <IconButton icon={CloseIcon} label="Close" onPress={onClose} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </View>
        <View style={[styles.body, { marginBottom: insets.bottom }]}>{children}</View>
      </ScreenFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.tiny, padding: spacing.small },
});
