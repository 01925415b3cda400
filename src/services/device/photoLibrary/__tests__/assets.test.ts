import type { AssetMetadata } from '../../../../domain/asset';
import {
  addAlbum,
  addFile,
  addFiles,
  device,
  isAndroid,
  type DeviceFile,
} from './support/deviceState';
import { photoLibrary } from './support/photoLibrary';

async function readSingleAsset(overrides: Partial<DeviceFile>): Promise<AssetMetadata | undefined> {
  addFile(overrides);
  const [asset] = await photoLibrary.getAllAssets();
  return asset;
}

describe('getAllAssets', () => {
  it('maps a photo, with its id as the image source', async () => {
    const file = addFile({ isFavorite: true });

    expect(await photoLibrary.getAllAssets()).toEqual([
      {
        id: file.id,
        uri: file.id,
        filename: file.filename,
        mediaType: 'photo',
        subtype: null,
        width: 4032,
        height: 3024,
        durationMs: 0,
        creationTime: file.creationTime,
        modificationTime: file.modificationTime,
        isFavorite: true,
      },
    ]);
  });

  it('keeps a video duration in milliseconds', async () => {
    const asset = await readSingleAsset({ mediaType: 'video', duration: 12_500 });

    expect(asset).toMatchObject({ mediaType: 'video', durationMs: 12_500 });
  });

  it('reports unknown dimensions and duration as 0', async () => {
    const asset = await readSingleAsset({ mediaType: 'video', width: null, height: -1 });

    expect(asset).toMatchObject({ width: 0, height: 0, durationMs: 0 });
  });

  it('lists an asset without a filename or dates', async () => {
    const missingFields = { filename: null, creationTime: null, modificationTime: null };

    expect(await readSingleAsset(missingFields)).toMatchObject(missingFields);
  });

  it('omits audio and other files', async () => {
    addFile({ mediaType: 'audio' });
    addFile({ mediaType: 'unknown' });

    expect(await photoLibrary.getAllAssets()).toEqual([]);
  });

  it('returns every asset of a large library once', async () => {
    const expectedAssetIds = addFiles(6001).map((file) => file.id);

    const assets = await photoLibrary.getAllAssets();

    expect(assets.map((asset) => asset.id)).toEqual(expectedAssetIds);
  });

  it('makes no native call or shared object per asset', async () => {
    addFiles(1000, { albumId: addAlbum('Screenshots') });

    await photoLibrary.getAllAssets();

    expect(device.counters.calls + device.counters.sharedObjects).toBeLessThan(20);
  });

  it('lets timers run while it maps a large library', async () => {
    addFiles(10_000);
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await photoLibrary.getAllAssets();

    expect(onTimer).toHaveBeenCalled();
  });

  it('rejects when the query fails', async () => {
    device.failure = new Error('Could not execute a query');

    await expect(photoLibrary.getAllAssets()).rejects.toBe(device.failure);
  });
});

describe('getNewestAssets', () => {
  it('returns at most the limit, newest first', async () => {
    [2000, 3000, 1000].forEach((creationTime) => addFile({ creationTime }));

    const assets = await photoLibrary.getNewestAssets(2);

    expect(assets.map((asset) => asset.creationTime)).toEqual([3000, 2000]);
  });
});

if (isAndroid) {
  describe('subtype inference', () => {
    it.each([
      ['Screenshot_20240105-101500.png', 'screenshot'],
      ['Снимок экрана 2024-01-05.png', 'screenshot'],
      ['PANO_20190812_101500.jpg', 'panorama'],
      ['PXL_20230812_101500123.PANO.jpg', 'panorama'],
      ['not-a-screenshot.jpg', null],
      ['Panorama Hotel.jpg', null],
      ['CAMPANO_01.jpg', null],
    ])('classifies the filename %s as %s', async (filename, expectedSubtype) => {
      expect(await readSingleAsset({ filename })).toMatchObject({ subtype: expectedSubtype });
    });

    it.each([
      'Screenshots',
      'Скриншоты',
      'Bildschirmfotos',
      'Capturas de pantalla',
      'Captures d’écran',
    ])('classifies a photo in the album %s as a screenshot', async (title) => {
      const asset = await readSingleAsset({ albumId: addAlbum(title) });

      expect(asset?.subtype).toBe('screenshot');
    });

    it('reads both of two screenshot albums with the same title', async () => {
      addFile({ albumId: addAlbum('Screenshots') });
      addFile({ albumId: addAlbum('Screenshots') });

      const assets = await photoLibrary.getAllAssets();

      expect(assets.map((asset) => asset.subtype)).toEqual(['screenshot', 'screenshot']);
    });

    it('gives a video in the screenshot album no subtype', async () => {
      const asset = await readSingleAsset({ mediaType: 'video', albumId: addAlbum('Screenshots') });

      expect(asset?.subtype).toBeNull();
    });

    it.each([
      [9000, 2000, 'panorama'],
      [4032, 1728, null],
      [1500, 500, null],
      [1080, 9000, null],
    ])('classifies %i × %i pixels as %s', async (width, height, expectedSubtype) => {
      expect(await readSingleAsset({ width, height })).toMatchObject({ subtype: expectedSubtype });
    });
  });
} else {
  describe('subtypes', () => {
    it.each(['screenshot', 'panorama', 'livePhoto'] as const)('reports %s', async (subtype) => {
      const asset = await readSingleAsset({ mediaSubtypes: ['hdr', subtype] });

      expect(asset?.subtype).toBe(subtype);
    });

    it('infers nothing from a filename', async () => {
      const asset = await readSingleAsset({ filename: 'Screenshot_1.png' });

      expect(asset?.subtype).toBeNull();
    });
  });
}
