import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Services } from '../Services';
import { appLifecycle } from './appLifecycle';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { interceptBackButton } from './interceptBackButton';
import { ExpoPhotoLibrary } from './photoLibrary/ExpoPhotoLibrary';
import { playHaptic } from './playHaptic';
import { AndroidVideoPoster } from './videoPoster/AndroidVideoPoster';
import { IosVideoPoster } from './videoPoster/IosVideoPoster';

export function createDeviceServices(): Services {
  const isAndroid = Platform.OS === 'android';
  return {
    photoLibrary: new ExpoPhotoLibrary(),
    storage: AsyncStorage,
    appLifecycle,
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    interceptBackButton,
    openSystemSettings: openSettings,
    playHaptic,
    DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
    VideoPoster: isAndroid ? AndroidVideoPoster : IosVideoPoster,
  };
}
