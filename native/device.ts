/** The phone's name, settings page, screen lock and orientation. */
import { randomUUID } from 'expo-crypto';
import { deviceName, modelName } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Linking, Platform } from 'react-native';

import type { DeviceService } from '@/services/device';

export const device: DeviceService = {
  name: deviceName ?? modelName ?? Platform.OS,
  openSettings: () => Linking.openSettings(),
  keepAwake() {
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
  turnSideways() {
    // Forcing a turn under an open modal can crash on iOS; there the user turns the phone.
    if (Platform.OS !== 'android') return () => undefined;
    void lockAsync(OrientationLock.LANDSCAPE);
    return () => void unlockAsync();
  },
};
