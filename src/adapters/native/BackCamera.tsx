import type { ReactElement } from 'react';
import type { CameraDevice, CameraOutput } from 'react-native-vision-camera';

import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** `useCameraDevice` cannot tell a device list that is still loading from an empty one. */
function useBackCameraDevice(onMissing: () => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportMissing = useEffectEvent(onMissing);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backCamera) => (backCamera ? setDevice(backCamera) : reportMissing()),
      () => reportMissing(),
    );
  }, []);
  return device;
}

interface Props {
  isTorchOn: boolean;
  /** The camera is missing or failed. */
  onError: () => void;
  /** Called again after each return from the background. */
  onStarted: (hasTorch: boolean) => void;
  output: CameraOutput;
}

/** Fills its parent with the back camera's preview. */
export function BackCamera({ isTorchOn, onError, onStarted, output }: Props): null | ReactElement {
  const device = useBackCameraDevice(onError);
  // The foreground service keeps this mounted in a pocket, where the camera and torch must be off.
  const isActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const [isStarted, setIsStarted] = useState(false);
  if (!device) {
    return null;
  }
  // Setting a torch mode, even "off", is an error with no torch or before the camera has started.
  const canSetTorch = device.hasTorch && isActive && isStarted;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      isActive={isActive}
      onError={onError}
      onStarted={() => {
        setIsStarted(true);
        onStarted(device.hasTorch);
      }}
      onStopped={() => setIsStarted(false)}
      outputs={[output]}
      style={StyleSheet.absoluteFill}
      torchMode={canSetTorch ? torchMode : undefined}
    />
  );
}
