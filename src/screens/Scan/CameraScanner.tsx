import type { ReactElement } from 'react';
import type { GuardShift } from '@/store/shift';

import { useIsFocused, useNavigation } from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { Surface } from '@/components/atoms/Surface';
import { TorchButton } from '@/components/molecules/TorchButton';
import { useAdapters } from '@/hooks/account/contexts';

import { OUTCOME_COLORS, ScanResultCard } from './ScanResultCard';
import { useCodeHandler } from './useCodeHandler';
import { Viewfinder } from './Viewfinder';

/** Keeps the controls readable over any camera image. */
const SCRIM_COLOR = tintColor('black', 0.6);

interface Props {
  onCameraError: () => void;
  shift: GuardShift;
}

export function CameraScanner({ onCameraError, shift }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { QrScanner } = useAdapters();
  const { handleCode, outcome } = useCodeHandler();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && (
        <View style={StyleSheet.absoluteFill}>
          <QrScanner
            isTorchOn={isTorchOn}
            onCodeScanned={handleCode}
            onError={onCameraError}
            onTorchAvailable={() => setHasTorch(true)}
          />
        </View>
      )}
      <View
        style={[
          styles.overlay,
          { paddingBottom: insets.bottom + spacing.gutter, paddingTop: insets.top + spacing.small },
        ]}
      >
        <View style={styles.header}>
          <IconButton
            backgroundColor={SCRIM_COLOR}
            icon={XIcon}
            label="Close"
            onPress={navigation.goBack}
          />
          <View style={styles.title}>
            <AppText isCentered maxFontSizeMultiplier={1} role="heading" variant="bodyStrong">
              Scan checkpoint
            </AppText>
          </View>
          <View style={styles.torch}>
            {hasTorch && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
          </View>
        </View>
        <Viewfinder color={outcome ? OUTCOME_COLORS[outcome.kind] : 'white'} />
        {outcome ? (
          <ScanResultCard outcome={outcome} shift={shift} />
        ) : (
          <Surface>
            <AppText color="textSecondary" isCentered>
              Point the camera at the checkpoint’s QR code. It logs by itself.
            </AppText>
          </Surface>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
  overlay: { flex: 1, gap: spacing.medium, paddingHorizontal: spacing.gutter },
  screen: { backgroundColor: colors.black, flex: 1 },
  title: {
    backgroundColor: SCRIM_COLOR,
    borderRadius: radii.round,
    flexShrink: 1,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  torch: { width: sizes.touchTarget },
});
