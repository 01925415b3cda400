import { randomUUID } from 'expo-crypto';

import { version } from '../../package.json';
import type { Services } from '../../src/services/Services';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import type { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { MEDIA_MANIFEST_URL, type MediaManifest } from '../media/MediaManifest';
import { createPreviewLibrary } from './createPreviewLibrary';
import { PreviewDatePicker } from './dialogs/PreviewDatePicker';
import { showSettingsDialog } from './dialogs/SettingsDialog';
import { IndexedDbStorage } from './IndexedDbStorage';
import { interceptEscapeKey } from './interceptEscapeKey';
import type { PreviewOptions } from './previewOptions';
import { PreviewVideoPoster } from './PreviewVideoPoster';

declare global {
  interface Window {
    /** The stand-ins behind the running app, for Playwright and the browser console. */
    preview: {
      photoLibrary: FakePhotoLibrary;
      appLifecycle: FakeAppLifecycle;
      storage: IndexedDbStorage;
    };
  }
}

async function fetchManifest(): Promise<MediaManifest> {
  const response = await fetch(MEDIA_MANIFEST_URL, { cache: 'no-store' });
  // The dev server answers a missing file with the HTML page.
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`${MEDIA_MANIFEST_URL} is missing. Start the preview with "npm run dev".`);
  }
  return response.json();
}

/** Keeps the stored state of different libraries and scenarios apart. */
function getNamespace(manifest: MediaManifest, { assetCount, scenarios }: PreviewOptions): string {
  return ['riffle', manifest.type, assetCount ?? 'default', ...[...scenarios].sort()].join(':');
}

function createAppLifecycle(): FakeAppLifecycle {
  const appLifecycle = new FakeAppLifecycle();
  document.addEventListener('visibilitychange', () => {
    appLifecycle.setVisibility(document.hidden ? 'background' : 'foreground');
  });
  return appLifecycle;
}

export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  const manifest = await fetchManifest();
  const namespace = getNamespace(manifest, options);
  const appLifecycle = createAppLifecycle();
  const photoLibrary = await createPreviewLibrary({
    ...options,
    manifest,
    namespace,
    appLifecycle,
  });
  const storage = new IndexedDbStorage(namespace);
  storage.operations.read.setFailing(options.scenarios.has('storage-read-failure'));
  storage.operations.write.setFailing(options.scenarios.has('storage-write-failure'));

  window.preview = { photoLibrary, appLifecycle, storage };

  return {
    photoLibrary,
    storage,
    appLifecycle,
    appVersion: version,
    createUuid: randomUUID,
    interceptBackButton: interceptEscapeKey,
    // Resolves when the settings open, as on a phone.
    openSystemSettings: async () => {
      appLifecycle.runInBackground(() => showSettingsDialog(photoLibrary.device));
    },
    playHaptic: () => {},
    DatePicker: PreviewDatePicker,
    VideoPoster: PreviewVideoPoster,
  };
}
