import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DevicePlatform } from '../../dev/fakes/FakeDevice';
import { App } from '../../src/App';
import type { Settings } from '../../src/domain/settings';
import type { AppStore } from '../../src/store/createAppStore';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from '../createTestServices';
import { flushPromises, launchTestStore } from '../createTestStore';
import { parseLocalTime } from '../factories';
import { letGoOldestAssets } from '../swipeHelpers';
import { advanceTime, flushUpdates } from './timers';
import { WINDOW } from './window';

jest.mock('expo-image', () => jest.requireActual('./imageMock'));
jest.mock('expo-video', () => jest.requireActual('./videoMock'));

/** Every screen test starts at this local time. */
const START_TIME = '2026-10-14T12:00';
/** Longer than the delay with which the app coalesces the library's change events. */
const LIBRARY_CHANGE_DELAY_MS = 600;

export const PLATFORM: DevicePlatform = Platform.OS === 'android' ? 'android' : 'ios';

beforeAll(() => Dimensions.set({ window: WINDOW, screen: WINDOW }));

beforeEach(() => {
  jest.useFakeTimers({
    now: parseLocalTime(START_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(async () => {
  await cleanup();
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

export interface AppOptions extends Omit<TestServicesOptions, 'platform'> {
  /** By default the gesture guide and Android's favourite notice have been seen. */
  settings?: Partial<Omit<Settings, 'exclusionFilters'>>;
  /** Lets this many of the oldest assets go before the launch. */
  pendingAssetCount?: number;
  /** Runs on the store of an earlier launch, whose stored state the app then reads. */
  seedHistory?: (store: AppStore) => unknown;
}

export interface TestApp extends TestServices {
  /** The number of React commits so far. */
  getCommitCount(): number;
  /** Runs `changeDevice` in the foreground, and waits for the refresh that it may cause. */
  changeLibrary(changeDevice: () => void): Promise<void>;
  /** Runs `changeDevice` while the app is in the background, then returns to the foreground. */
  returnToForeground(changeDevice?: () => void): Promise<void>;
  restart(): Promise<TestApp>;
}

/** Returns the fakes of the current preset's platform, with the history in their storage. */
export async function createAppServices({
  settings,
  pendingAssetCount = 0,
  seedHistory,
  ...options
}: AppOptions = {}): Promise<TestServices> {
  const services = createTestServices({ ...options, platform: PLATFORM });
  const { store, stop } = await launchTestStore(services);
  store.dispatch(
    settingsChanged({ onboardingDone: true, hasSeenFavoritePromptNotice: true, ...settings }),
  );
  if (pendingAssetCount > 0) letGoOldestAssets(store, pendingAssetCount);
  await seedHistory?.(store);
  await flushPromises();
  stop();
  return services;
}

/** Renders the app on `services`, which a test may have prepared with faults. */
export async function renderAppWithServices(services: TestServices): Promise<TestApp> {
  const handleCommit = jest.fn();
  await render(
    <SafeAreaProvider>
      <Profiler id="app" onRender={handleCommit}>
        <App services={services} />
      </Profiler>
    </SafeAreaProvider>,
  );
  await flushUpdates();

  return {
    ...services,
    getCommitCount: () => handleCommit.mock.calls.length,
    async changeLibrary(changeDevice) {
      await act(changeDevice);
      await advanceTime(LIBRARY_CHANGE_DELAY_MS);
    },
    async returnToForeground(changeDevice = () => {}) {
      await act(() => services.appLifecycle.runInBackground(changeDevice));
      await flushUpdates();
    },
    async restart() {
      await screen.unmount();
      return renderAppWithServices(services);
    },
  };
}

export async function renderApp(options?: AppOptions): Promise<TestApp> {
  return renderAppWithServices(await createAppServices(options));
}
