import type { ReactElement } from 'react';
import type { ImageProps } from 'react-native';

import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';

interface Props {
  label: string;
  /** Makes the loaded image a button, named "View" and the label. */
  onPress?: () => void;
  resizeMode: ImageProps['resizeMode'];
  uri: string;
}

/** Fills its parent with the image, or with Retry when it does not load. */
export function RetryableImage({ label, onPress, resizeMode, uri }: Props): ReactElement {
  const [failedUri, setFailedUri] = useState<null | string>(null);
  const handleError = useCallback(() => setFailedUri(uri), [uri]);

  if (failedUri === uri) {
    return (
      <Touchable
        aria-label={`Retry loading ${label}`}
        onPress={() => setFailedUri(null)}
        style={[styles.fill, styles.failure]}
      >
        <ImageOffIcon color={colors.textSecondary} size={22} />
        <AppText color="accentText" variant="captionStrong">
          Retry
        </AppText>
      </Touchable>
    );
  }

  const image = (
    <Image
      accessibilityLabel={label}
      accessible={!onPress}
      onError={handleError}
      // Android would otherwise decode a camera photo at its full size.
      resizeMethod="resize"
      resizeMode={resizeMode}
      source={{ uri }}
      style={styles.fill}
    />
  );
  return onPress ? (
    <Touchable aria-label={`View ${label}`} onPress={() => onPress()} style={styles.fill}>
      {image}
    </Touchable>
  ) : (
    image
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    gap: spacing.tiny,
    justifyContent: 'center',
  },
  fill: { flex: 1 },
});
