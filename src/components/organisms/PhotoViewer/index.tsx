import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/assets/theme';
import { IconButton } from '@/components/atoms/IconButton';
import { RetryableImage } from '@/components/molecules/RetryableImage';

import { ZoomableImage } from './ZoomableImage';

interface Props {
  label?: string;
  /** The thumbnail's size. */
  style?: StyleProp<ViewStyle>;
  /** Local or remote. */
  uri: string;
}

/** A thumbnail that opens the photo full screen. */
export function PhotoViewer({ label = 'photo', style, uri }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[styles.thumbnail, style]}>
      <RetryableImage label={label} onPress={() => setIsOpen(true)} resizeMode="cover" uri={uri} />
      <Modal
        animationType="fade"
        aria-label={label}
        navigationBarTranslucent
        onRequestClose={() => setIsOpen(false)}
        statusBarTranslucent
        visible={isOpen}
      >
        <GestureHandlerRootView style={styles.viewer}>
          <ZoomableImage label={label} uri={uri} />
          <View style={[styles.closeButton, { top: insets.top + spacing.small }]}>
            <IconButton
              backgroundColor={colors.surfaceRaised}
              icon={XIcon}
              label="Close"
              onPress={() => setIsOpen(false)}
            />
          </View>
        </GestureHandlerRootView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', right: spacing.large },
  thumbnail: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    height: 132,
    overflow: 'hidden',
  },
  viewer: { backgroundColor: colors.black, flex: 1, overflow: 'hidden' },
});
