import * as Location from 'expo-location';

import type { PositionProvider } from '@/lib/places/request-position';

export const devicePositionProvider: PositionProvider = {
  isServiceEnabled: () => Location.hasServicesEnabledAsync(),
  async requestPermission() {
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },
  async getPosition() {
    // An error of 3 km moves sunrise by under 10 seconds.
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
