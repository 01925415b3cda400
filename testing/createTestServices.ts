import { randomUUID } from 'node:crypto';
import { useEffect, type ComponentType } from 'react';

import { FakeAppLifecycle } from '../dev/fakes/FakeAppLifecycle';
import type { DevicePlatform } from '../dev/fakes/FakeDevice';
import { FakePhotoLibrary } from '../dev/fakes/FakePhotoLibrary';
import { FakeStorage } from '../dev/fakes/FakeStorage';
import type { LibraryContents } from '../dev/media/MediaManifest';
import type { AssetMetadata } from '../src/domain/asset';
import type { PermissionStatus } from '../src/services/PhotoLibrary';
import type {
  DatePickerProps,
  HapticEffect,
  Services,
  VideoPosterProps,
} from '../src/services/Services';
import { createLibrary } from './factories';

export const DEFAULT_ASSET_COUNT = 10;

export interface TestServicesOptions {
  /** Defaults to `createLibrary(DEFAULT_ASSET_COUNT)`. */
  assets?: AssetMetadata[];
  albums?: LibraryContents['albums'];
  /** Defaults to `ios`. */
  platform?: DevicePlatform;
  /** Defaults to `full`. */
  permissionStatus?: PermissionStatus;
  /** The assets that limited access lists. */
  selectedAssetIds?: string[];
  storage?: FakeStorage;
}

export interface TestServices extends Services {
  photoLibrary: FakePhotoLibrary;
  storage: FakeStorage;
  appLifecycle: FakeAppLifecycle;
  openSystemSettings: jest.Mock<Promise<void>, []>;
  playedHaptics: HapticEffect[];
  /** The handlers that currently intercept the back button. */
  backButtonHandlers: Set<() => void>;
  /** The props of each mounted `DatePicker`. A test calls their callbacks inside `act`. */
  mountedDatePickers: DatePickerProps[];
  /** The props of each mounted `VideoPoster`. A test calls their callbacks inside `act`. */
  mountedVideoPosters: VideoPosterProps[];
}

/** Returns a component that renders nothing and lists its props in `mountedProps` while mounted. */
function createComponentStub<Props>(mountedProps: Props[]): ComponentType<Props> {
  return function ComponentStub(props: Props): null {
    useEffect(() => {
      mountedProps.push(props);
      return () => {
        mountedProps.splice(mountedProps.indexOf(props), 1);
      };
    }, [props]);
    return null;
  };
}

export function createTestServices({
  assets = createLibrary(DEFAULT_ASSET_COUNT),
  albums = [],
  platform = 'ios',
  permissionStatus = 'full',
  selectedAssetIds,
  storage = new FakeStorage(),
}: TestServicesOptions = {}): TestServices {
  const appLifecycle = new FakeAppLifecycle();
  const playedHaptics: HapticEffect[] = [];
  const backButtonHandlers = new Set<() => void>();
  const mountedDatePickers: DatePickerProps[] = [];
  const mountedVideoPosters: VideoPosterProps[] = [];

  return {
    photoLibrary: new FakePhotoLibrary({
      platform,
      contents: { assets, albums },
      permissionStatus,
      selectedAssetIds,
      appLifecycle,
    }),
    storage,
    appLifecycle,
    appVersion: '1.0.0',
    createUuid: randomUUID,
    interceptBackButton: (onPress) => {
      backButtonHandlers.add(onPress);
      return () => backButtonHandlers.delete(onPress);
    },
    backButtonHandlers,
    openSystemSettings: jest.fn(async () => {}),
    playHaptic: (effect) => playedHaptics.push(effect),
    playedHaptics,
    DatePicker: createComponentStub(mountedDatePickers),
    mountedDatePickers,
    VideoPoster: createComponentStub(mountedVideoPosters),
    mountedVideoPosters,
  };
}
