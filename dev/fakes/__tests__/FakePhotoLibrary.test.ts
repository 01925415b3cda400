import { createMetadata } from '../../../testing/factories';
import { FakeAppLifecycle } from '../FakeAppLifecycle';
import type { DevicePlatform, DeviceSnapshot, FakeDeviceOptions } from '../FakeDevice';
import { FakePhotoLibrary } from '../FakePhotoLibrary';

function createFakeLibrary(platform: DevicePlatform, options: Partial<FakeDeviceOptions> = {}) {
  const appLifecycle = new FakeAppLifecycle();
  const contents = {
    assets: [
      createMetadata({ id: 'a', creationTime: 1 }),
      createMetadata({ id: 'b', creationTime: 2 }),
    ],
    albums: [{ id: 'album', title: 'Album', assetIds: ['a', 'b'] }],
  };
  const library = new FakePhotoLibrary({
    platform,
    contents,
    appLifecycle,
    permissionStatus: 'full',
    ...options,
  });
  return { library, appLifecycle };
}

function subscribeToChanges(library: FakePhotoLibrary) {
  const listener = jest.fn();
  library.subscribeToChanges(listener);
  return listener;
}

const LIMITED_ACCESS = { permissionStatus: 'limited' as const, selectedAssetIds: ['a'] };

it.each([
  ['ios', ['blocked', 'blocked']],
  ['android', ['denied', 'blocked']],
] as const)('reports two denials on %s as %j', async (platform, expectedStatuses) => {
  const { library } = createFakeLibrary(platform, { permissionStatus: 'undetermined' });
  library.prompts.permission.setResponse('deny');

  const statuses = [await library.requestPermission(), await library.requestPermission()];

  expect(statuses).toEqual(expectedStatuses);
});

it('returns no rows without permission', async () => {
  const { library } = createFakeLibrary('ios', { permissionStatus: 'blocked' });

  expect(await library.getAllAssets()).toEqual([]);
});

it('returns the rows from the start of a held read', async () => {
  const { library } = createFakeLibrary('ios');
  const releaseReads = library.operations.read.hold();

  const read = library.getAllAssets();
  library.device.removeAssets(['a']);
  releaseReads();

  expect(await read).toHaveLength(2);
});

it('restores deletions and favorites from a snapshot', async () => {
  let snapshot: DeviceSnapshot | undefined;
  const { library } = createFakeLibrary('ios', { onSnapshotChange: (value) => (snapshot = value) });
  await library.deleteAssets(['a']);
  await library.setFavorite('b', true);

  const { library: restoredLibrary } = createFakeLibrary('ios', snapshot);

  expect(await restoredLibrary.getAllAssets()).toMatchObject([{ id: 'b', isFavorite: true }]);
});

describe('on iOS', () => {
  it('rejects album listing under limited access', async () => {
    const { library } = createFakeLibrary('ios', LIMITED_ACCESS);

    await expect(library.getAlbums()).rejects.toThrow('limited access');
  });

  it('emits an update for a favorite write by the app', async () => {
    const { library } = createFakeLibrary('ios');
    const listener = subscribeToChanges(library);

    await library.setFavorite('a', true);

    expect(listener).toHaveBeenCalledWith({ type: 'updated', assetIds: ['a'] });
  });

  it('resolves the limited picker before the selection changes', async () => {
    const { library } = createFakeLibrary('ios', LIMITED_ACCESS);
    library.prompts.selection.hold();

    await library.presentLimitedAccessPicker();

    expect(await library.getAllAssets()).toMatchObject([{ id: 'a' }]);
  });

  it('skips a missing id in a deletion', async () => {
    const { library } = createFakeLibrary('ios');

    expect(await library.deleteAssets(['a', 'missing'])).toBe('confirmed');
    expect(library.device.getAsset('a')).toBeUndefined();
  });
});

describe('on Android', () => {
  it('prompts once for each asset whose favorite flag is written', async () => {
    const { library } = createFakeLibrary('android');

    await library.setFavorite('a', true);
    await library.setFavorite('a', false);
    await library.setFavorite('b', true);

    expect(library.prompts.favorite.requests.map(({ asset }) => asset.id)).toEqual(['a', 'b']);
  });

  it('emits no event for a favorite write', async () => {
    const { library } = createFakeLibrary('android');
    const listener = subscribeToChanges(library);

    await library.setFavorite('a', true);

    expect(listener).not.toHaveBeenCalled();
  });

  it('sends the app to the background and back for a prompt', async () => {
    const { library, appLifecycle } = createFakeLibrary('android');
    const listener = jest.fn();
    appLifecycle.subscribe(listener);

    await library.deleteAssets(['a']);

    expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
  });

  it('rejects a deletion that contains a missing id', async () => {
    const { library } = createFakeLibrary('android');

    await expect(library.deleteAssets(['a', 'missing'])).rejects.toThrow('missing asset');
  });

  it('rejects a deletion of more than 2,000 ids', async () => {
    const { library } = createFakeLibrary('android');

    await expect(library.deleteAssets(Array(2001).fill('a'))).rejects.toThrow('2001 ids');
  });

  it('rejects a prompt while another is open', async () => {
    const { library } = createFakeLibrary('android');
    library.prompts.favorite.hold();
    library.setFavorite('a', true);

    await expect(library.deleteAssets(['b'])).rejects.toThrow('already open');
  });
});
