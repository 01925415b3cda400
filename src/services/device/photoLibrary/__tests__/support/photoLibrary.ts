import { ExpoPhotoLibrary } from '../../ExpoPhotoLibrary';
import { resetDevice } from './deviceState';

// Only the native module is replaced, so expo-media-library's own JavaScript runs.
jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo');
  const { nativeModule } = jest.requireActual<typeof import('./nativeModule')>('./nativeModule');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExpoMediaLibraryNext' ? nativeModule : expo.requireNativeModule(name),
  };
});

beforeEach(resetDevice);

export const photoLibrary = new ExpoPhotoLibrary();
