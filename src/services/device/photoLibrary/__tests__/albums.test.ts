import { addAlbum, addFile, addFiles, device, isAndroid } from './support/deviceState';
import { photoLibrary } from './support/photoLibrary';

describe('getAlbums', () => {
  it('lists each album once', async () => {
    const albumId = addAlbum('Lisbon');
    addFiles(3, { albumId });

    expect(await photoLibrary.getAlbums()).toEqual([{ id: albumId, title: 'Lisbon' }]);
  });

  it('transfers no record per file', async () => {
    addFiles(1000, { albumId: addAlbum('Camera') });

    await photoLibrary.getAlbums();

    expect(device.counters.records).toBe(1);
  });

  if (isAndroid) {
    it('omits a directory without photos or videos', async () => {
      addFile({ mediaType: 'audio', albumId: addAlbum('Music') });

      expect(await photoLibrary.getAlbums()).toEqual([]);
    });

    it('omits the untitled storage root', async () => {
      addFile({ albumId: addAlbum(null) });

      expect(await photoLibrary.getAlbums()).toEqual([]);
    });
  } else {
    it('rejects under limited access', async () => {
      device.access = 'limited';

      await expect(photoLibrary.getAlbums()).rejects.toThrow('Unable to grant permissions');
    });
  }
});

describe('getAlbumAssetIds', () => {
  it('returns only the members, newest first', async () => {
    const albumId = addAlbum('Lisbon');
    const olderFile = addFile({ albumId, creationTime: 1000 });
    const newerFile = addFile({ albumId, creationTime: 2000 });
    addFile();

    expect(await photoLibrary.getAlbumAssetIds(albumId)).toEqual([newerFile.id, olderFile.id]);
  });

  it('creates no shared object per member', async () => {
    const albumId = addAlbum('Camera');
    addFiles(1000, { albumId });

    await photoLibrary.getAlbumAssetIds(albumId);

    expect(device.counters.sharedObjects).toBeLessThan(10);
  });

  it('returns null for a deleted album', async () => {
    expect(await photoLibrary.getAlbumAssetIds('deleted-album')).toBeNull();
  });

  it('does not report an album hidden by limited access as deleted', async () => {
    device.access = 'limited';

    expect(await photoLibrary.getAlbumAssetIds(addAlbum('Lisbon'))).toEqual([]);
  });

  it('rejects on any other failure', async () => {
    device.failure = new Error('Could not execute a query');

    await expect(photoLibrary.getAlbumAssetIds(addAlbum('Lisbon'))).rejects.toBe(device.failure);
  });

  if (!isAndroid) {
    it('distinguishes an empty album from a deleted one', async () => {
      expect(await photoLibrary.getAlbumAssetIds(addAlbum('Empty'))).toEqual([]);
    });
  }
});
