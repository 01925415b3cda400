import { createTestStore } from '../../../../testing/createTestStore';
import { selectNotice } from '../../notices/noticeSlice';
import { selectAssetCount, selectHasAccess, selectPermissionStatus } from '../librarySelectors';
import { chooseMorePhotos, openSystemSettings, requestAccess } from '../permissionThunks';

it('neither prompts nor reads at the first launch', async () => {
  const { photoLibrary } = await createTestStore({ permissionStatus: 'undetermined' });

  expect(photoLibrary.prompts.permission.requests).toHaveLength(0);
  expect(photoLibrary.operations.read.callCount).toBe(0);
});

it.each(['ios', 'android'] as const)(
  'reads once when access is allowed on %s',
  async (platform) => {
    const { store, photoLibrary } = await createTestStore({
      platform,
      permissionStatus: 'undetermined',
    });

    await store.dispatch(requestAccess());

    expect(selectAssetCount(store.getState())).toBe(10);
    expect(photoLibrary.operations.getAllAssets.callCount).toBe(1);
  },
);

it.each([
  ['ios', 'blocked'],
  ['android', 'denied'],
] as const)('records a first refusal on %s as %s', async (platform, expectedStatus) => {
  const { store, photoLibrary } = await createTestStore({
    platform,
    permissionStatus: 'undetermined',
  });
  photoLibrary.prompts.permission.setResponse('deny');

  await store.dispatch(requestAccess());

  expect(selectPermissionStatus(store.getState())).toBe(expectedStatus);
});

it('reads the library when access was granted in the system settings', async () => {
  const { store, photoLibrary, returnToForeground } = await createTestStore({
    permissionStatus: 'blocked',
  });

  photoLibrary.device.setPermissionStatus('full');
  await returnToForeground();

  expect(selectAssetCount(store.getState())).toBe(10);
});

it('drops the index when access is revoked', async () => {
  const { store, photoLibrary, returnToForeground } = await createTestStore();

  photoLibrary.device.setPermissionStatus('blocked');
  await returnToForeground();

  expect(selectHasAccess(store.getState())).toBe(false);
  expect(selectAssetCount(store.getState())).toBeNull();
});

it('tells an empty limited selection from an empty library', async () => {
  const { store } = await createTestStore({ permissionStatus: 'limited' });

  expect(selectAssetCount(store.getState())).toBe(0);
  expect(selectPermissionStatus(store.getState())).toBe('limited');
});

it('reads a changed limited selection on Android, which sends no event for it', async () => {
  const { store, photoLibrary } = await createTestStore({
    platform: 'android',
    permissionStatus: 'limited',
  });
  photoLibrary.prompts.selection.setResponse(['asset-0', 'asset-1']);

  await store.dispatch(chooseMorePhotos());

  expect(selectAssetCount(store.getState())).toBe(2);
});

it('reports a permission request that fails', async () => {
  const { store, photoLibrary } = await createTestStore({ permissionStatus: 'undetermined' });
  jest.spyOn(photoLibrary, 'requestPermission').mockRejectedValue(new Error('No activity'));

  await store.dispatch(requestAccess());

  expect(selectNotice(store.getState())).toEqual({ type: 'systemRequestFailed' });
});

it('reports system settings that fail to open', async () => {
  const testStore = await createTestStore();
  testStore.openSystemSettings.mockRejectedValue(new Error('No activity'));

  await testStore.store.dispatch(openSystemSettings());

  expect(selectNotice(testStore.store.getState())).toEqual({ type: 'systemRequestFailed' });
});
