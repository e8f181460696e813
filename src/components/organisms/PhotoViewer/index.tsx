import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors, radii } from '@/assets/theme';
import { RetryableImage } from '@/components/molecules/RetryableImage';
import { FullScreenModal } from '@/components/templates/FullScreenModal';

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
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[styles.thumbnail, style]}>
      <RetryableImage label={label} onPress={() => setIsOpen(true)} resizeMode="cover" uri={uri} />
      <FullScreenModal isVisible={isOpen} onClose={() => setIsOpen(false)} title="Photo">
        <GestureHandlerRootView style={styles.viewer}>
          <ZoomableImage label={label} uri={uri} />
        </GestureHandlerRootView>
      </FullScreenModal>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    height: 132,
    overflow: 'hidden',
  },
  viewer: { backgroundColor: colors.black, flex: 1, overflow: 'hidden' },
});
