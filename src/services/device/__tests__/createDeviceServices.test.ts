import { Linking } from 'react-native';

import { createDeviceServices } from '../createDeviceServices';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '2.3.4' } },
}));

const services = createDeviceServices();

it('takes the version from the embedded app config', () => {
  expect(services.appVersion).toBe('2.3.4');
});

it('opens the system settings of the app', async () => {
  await services.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('reads back what it stored', async () => {
  await services.storage.multiSet([['key', 'value']]);

  expect(await services.storage.multiGet(['key'])).toEqual([['key', 'value']]);
});
