import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors, spacing } from '@/assets/theme';

interface Props {
  checkpointName: string;
  qrPayload: string;
  size: number;
}

export function CheckpointQrCode({ checkpointName, qrPayload, size }: Props): ReactElement {
  const margin = Math.round(size * 0.08);
  return (
    <View
      accessible
      aria-label={`QR code of ${checkpointName}`}
      role="img"
      style={[styles.code, { padding: margin }]}
    >
      <QRCode size={size - 2 * margin} value={qrPayload} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding is the quiet zone that a scanner needs around the code.
  code: { backgroundColor: colors.white, borderRadius: spacing.small },
});
