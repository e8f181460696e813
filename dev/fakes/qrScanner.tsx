import type { ReactElement } from 'react';
import type { QrScannerProps } from '@/adapters/qrScanner';

import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Emitter } from '@/utils/Emitter';

export class FakeQrScanner {
  /** A camera's image costs no JavaScript time, so a benchmark turns the drawn code off. */
  drawsCode = true;
  isOpen = false;
  private readonly frames = new Emitter<[string]>();

  /** One camera frame that holds `text`. */
  showCode(text: string): void {
    this.frames.emit(text);
  }

  readonly Component = createScannerComponent(this, this.frames);
}

function createScannerComponent(
  scanner: { drawsCode: boolean; isOpen: boolean },
  frames: Emitter<[string]>,
): (props: QrScannerProps) => ReactElement {
  return function ScannerView({ isTorchOn, onCodeScanned, onTorchAvailable }) {
    const [visibleText, setVisibleText] = useState('');
    const handleStart = useEffectEvent(onTorchAvailable);
    const handleFrame = useEffectEvent((text: string) => {
      setVisibleText(scanner.drawsCode ? text : '');
      onCodeScanned(text);
    });
    useEffect(() => {
      handleStart();
      scanner.isOpen = true;
      const unsubscribe = frames.subscribe((text) => handleFrame(text));
      return () => {
        scanner.isOpen = false;
        unsubscribe();
      };
    }, []);

    return (
      <View style={[styles.scene, isTorchOn && styles.litScene]}>
        {visibleText !== '' && (
          <QRCode backgroundColor="#a9abb3" quietZone={12} size={150} value={visibleText} />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  litScene: { backgroundColor: '#343946' },
  scene: {
    alignItems: 'center',
    backgroundColor: '#15171e',
    flex: 1,
    justifyContent: 'center',
    paddingBottom: 240,
  },
});
