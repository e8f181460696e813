import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationAdapter, PositionFix } from '@/adapters/location';

import Geolocation from '@react-native-community/geolocation';
import { isLocationEnabled } from 'react-native-device-info';

const FIX_INTERVAL_MS = 10_000;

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

export function createNativeLocation(): LocationAdapter {
  Geolocation.setRNConfiguration({
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });
  return {
    checkEnabled: isLocationEnabled,
    watchPosition(onFix) {
      const watchId = Geolocation.watchPosition(
        (position) => onFix(toPositionFix(position)),
        undefined,
        {
          // The default of 100 m would report nothing while a guard stands still.
          distanceFilter: 0,
          enableHighAccuracy: true,
          fastestInterval: FIX_INTERVAL_MS / 2,
          interval: FIX_INTERVAL_MS,
        },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
