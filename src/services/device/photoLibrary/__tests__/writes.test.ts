import { MAX_DELETION_BATCH_SIZE } from '../../../PhotoLibrary';
import { addFile, addFiles, device, isAndroid } from './support/deviceState';
import { photoLibrary } from './support/photoLibrary';

describe('setFavorite', () => {
  it.each([true, false])('writes isFavorite=%s to the device', async (isFavorite) => {
    const file = addFile({ isFavorite: !isFavorite });

    expect(await photoLibrary.setFavorite(file.id, isFavorite)).toBe('written');
    expect(file.isFavorite).toBe(isFavorite);
  });

  it('rejects when the write fails', async () => {
    device.failure = new Error('Disk I/O error');

    await expect(photoLibrary.setFavorite(addFile().id, true)).rejects.toBe(device.failure);
  });

  it('rejects for an asset that no longer exists', async () => {
    const { id } = addFile();
    device.files = [];

    await expect(photoLibrary.setFavorite(id, true)).rejects.toThrow(id);
  });

  if (isAndroid) {
    it('reports a declined write prompt as refused', async () => {
      device.writePromptResponse = 'refuse';

      expect(await photoLibrary.setFavorite(addFile().id, true)).toBe('refused');
    });

    it('rejects when the module resolves without storing the flag', async () => {
      device.ignoresFavoriteWrites = true;

      await expect(photoLibrary.setFavorite(addFile().id, true)).rejects.toThrow('did not store');
    });
  }
});

describe('deleteAssets', () => {
  it('deletes only the requested assets', async () => {
    const deletedFile = addFile();
    const remainingFile = addFile();

    expect(await photoLibrary.deleteAssets([deletedFile.id])).toBe('confirmed');
    expect(device.files).toEqual([remainingFile]);
  });

  it('reports a declined prompt as cancelled', async () => {
    device.writePromptResponse = 'refuse';

    expect(await photoLibrary.deleteAssets([addFile().id])).toBe('cancelled');
  });

  it('rejects on any other failure', async () => {
    device.failure = new Error(
      'The operation couldn’t be completed. (PHPhotosErrorDomain error 3300.)',
    );

    await expect(photoLibrary.deleteAssets([addFile().id])).rejects.toBe(device.failure);
  });

  it('accepts a batch of the maximum size', async () => {
    const assetIds = addFiles(MAX_DELETION_BATCH_SIZE).map((file) => file.id);

    expect(await photoLibrary.deleteAssets(assetIds)).toBe('confirmed');
  });

  it('rejects an oversized batch before any native call', async () => {
    const assetIds = addFiles(MAX_DELETION_BATCH_SIZE + 1).map((file) => file.id);

    await expect(photoLibrary.deleteAssets(assetIds)).rejects.toThrow(RangeError);
    expect(device.counters.calls).toBe(0);
  });

  it('declares deletion permanent on Android only', () => {
    expect(photoLibrary.capabilities.isDeletionPermanent).toBe(isAndroid);
  });

  if (!isAndroid) {
    it('recognises a cancellation in another system language', async () => {
      device.writePromptResponse = 'refuse';
      device.iosCancellationMessage =
        'Не удалось завершить операцию. (PHPhotosErrorDomain, ошибка 3072)';

      expect(await photoLibrary.deleteAssets([addFile().id])).toBe('cancelled');
    });
  }
});
