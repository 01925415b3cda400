import { get, set } from 'idb-keyval';

import type { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import type { DeviceSnapshot } from '../fakes/FakeDevice';
import { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { createSampleLibrary } from '../media/createSampleLibrary';
import type { LibraryContents, MediaManifest } from '../media/MediaManifest';
import { createDialogResponder } from './dialogs/createDialogResponder';
import type { PreviewOptions } from './previewOptions';

const LIMITED_SELECTION_SIZE = 24;
const SLOW_READ_DELAY_MS = 1000;
const SLOW_FULL_READ_DELAY_MS = 4000;
const SLOW_WRITE_DELAY_MS = 1500;

interface PreviewLibraryOptions extends PreviewOptions {
  manifest: MediaManifest;
  namespace: string;
  appLifecycle: FakeAppLifecycle;
}

function createContents(options: PreviewLibraryOptions): LibraryContents {
  const { manifest, scenarios, assetCount, albumCount } = options;
  if (scenarios.has('empty')) return { assets: [], albums: [] };
  if (manifest.type === 'directory') return manifest;
  return createSampleLibrary({ today: new Date(), assetCount, albumCount });
}

function getInitialAccess(
  { scenarios }: PreviewOptions,
  { assets }: LibraryContents,
): Partial<DeviceSnapshot> {
  if (scenarios.has('granted')) return { permissionStatus: 'full' };
  if (scenarios.has('denied')) return { permissionStatus: 'blocked' };
  if (scenarios.has('limited-empty')) return { permissionStatus: 'limited' };
  if (scenarios.has('limited')) {
    const selectedAssetIds = assets
      .filter((_, index) => index % 2 === 0)
      .slice(0, LIMITED_SELECTION_SIZE)
      .map(({ id }) => id);
    return { permissionStatus: 'limited', selectedAssetIds };
  }
  return { permissionStatus: 'undetermined' };
}

function injectFaults({ operations }: FakePhotoLibrary, { scenarios }: PreviewOptions): void {
  operations.read.setFailing(scenarios.has('read-failure'));
  operations.setFavorite.setFailing(scenarios.has('favorite-write-failure'));
  operations.deleteAssets.setFailing(scenarios.has('deletion-failure'));
  if (scenarios.has('slow')) {
    operations.read.delayMs = SLOW_READ_DELAY_MS;
    operations.getAllAssets.delayMs = SLOW_FULL_READ_DELAY_MS;
    operations.setFavorite.delayMs = SLOW_WRITE_DELAY_MS;
    operations.deleteAssets.delayMs = SLOW_WRITE_DELAY_MS;
  }
}

/** The scenario sets the first state. After that, the device's state survives a reload. */
export async function createPreviewLibrary(
  options: PreviewLibraryOptions,
): Promise<FakePhotoLibrary> {
  const platform = options.scenarios.has('android') ? 'android' : 'ios';
  const contents = createContents(options);
  const storedSnapshot = await get<DeviceSnapshot>(options.namespace);
  const photoLibrary = new FakePhotoLibrary({
    platform,
    contents,
    appLifecycle: options.appLifecycle,
    responder: createDialogResponder(platform),
    onSnapshotChange: (snapshot) => set(options.namespace, snapshot),
    ...(storedSnapshot ?? getInitialAccess(options, contents)),
  });
  injectFaults(photoLibrary, options);
  return photoLibrary;
}
