import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationAdapter, PositionFix } from '@/adapters/location';

import Geolocation from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';

import { nativePermissions } from './permissions';

const FIX_INTERVAL_MS = 10_000;
const MIN_FIX_INTERVAL_MS = 5000;

function toPositionFix({
  coords,
  mocked,
  timestamp,
}: GeolocationResponse & { mocked?: boolean }): PositionFix {
  return {
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
    lat: coords.latitude,
    lng: coords.longitude,
    timestamp,
  };
}

function startWatch(onFix: (fix: PositionFix) => void): number {
  let lastTimestamp = 0;
  function handlePosition(position: GeolocationResponse): void {
    // iOS marks an invalid position with a negative accuracy.
    const isValid = position.coords.accuracy >= 0;
    // iOS ignores both intervals, and reports every second.
    if (isValid && Math.abs(position.timestamp - lastTimestamp) >= MIN_FIX_INTERVAL_MS) {
      lastTimestamp = position.timestamp;
      onFix(toPositionFix(position));
    }
  }
  // An error, such as no signal indoors, does not end the watch. Callers notice the missing fixes.
  return Geolocation.watchPosition(handlePosition, () => undefined, {
    // The default of 100 m would report nothing while a guard stands still.
    distanceFilter: 0,
    enableHighAccuracy: true,
    fastestInterval: MIN_FIX_INTERVAL_MS,
    interval: FIX_INTERVAL_MS,
    // By default, Android's first fix is a cached one of any age.
    maximumAge: FIX_INTERVAL_MS,
  });
}

export function createNativeLocation(): LocationAdapter {
  Geolocation.setRNConfiguration({
    // iOS reads this only with the patch in patches/.
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });
  return {
    isLocationEnabled,
    watchPosition(onFix) {
      let isStopped = false;
      let watchId: number | undefined;
      // On Android, a watch that starts without the permission stays silent once it is granted.
      async function startWhenGranted(): Promise<void> {
        if ((await nativePermissions.isGranted('location')) && !isStopped) {
          watchId ??= startWatch(onFix);
        }
      }
      // A permission prompt and the Settings app both end with a change of app state.
      const subscription = AppState.addEventListener('change', startWhenGranted);
      void startWhenGranted();
      return () => {
        isStopped = true;
        subscription.remove();
        if (watchId !== undefined) {
          Geolocation.clearWatch(watchId);
        }
      };
    },
  };
}
