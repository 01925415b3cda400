// A model of `ExpoMediaLibraryNext`, after MediaLibraryNextModule.swift and MediaLibraryNextModule.kt.
// It has only the members that the app may call, so a call to any other one fails the test.
import type { MediaLibraryAssetsChangeEvent } from 'expo-media-library';

import { device, isAndroid, type DeviceFile } from './deviceState';

type ChangeListener = (event: MediaLibraryAssetsChangeEvent) => void;

const changeListeners = new Set<ChangeListener>();

export function emitChange(event: MediaLibraryAssetsChangeEvent): void {
  changeListeners.forEach((listener) => listener(event));
}

function beginCall(): void {
  device.counters.calls += 1;
  if (device.failure) throw device.failure;
}

function showWritePrompt(functionName: string): void {
  if (device.writePromptResponse === 'allow') return;
  throw new Error(
    isAndroid
      ? `Call to function '${functionName}' has been rejected.\n→ Caused by: User didn't grant write permission to requested files.`
      : device.iosCancellationMessage,
  );
}

class SharedObject {
  constructor() {
    device.counters.sharedObjects += 1;
  }
}

class Asset extends SharedObject {
  constructor(readonly id: string) {
    super();
  }

  static async delete(assets: Asset[]): Promise<void> {
    beginCall();
    showWritePrompt('Asset.delete');
    const assetIds = new Set(assets.map((asset) => asset.id));
    device.files = device.files.filter((file) => !assetIds.has(file.id));
  }

  async getFavorite(): Promise<boolean> {
    beginCall();
    return this.findFile()?.isFavorite ?? false;
  }

  async setFavorite(isFavorite: boolean): Promise<void> {
    beginCall();
    if (isAndroid) showWritePrompt('Asset.setFavorite');
    const file = this.findFile();
    if (file && !device.ignoresFavoriteWrites) file.isFavorite = isFavorite;
  }

  /** A missing asset throws on iOS; on Android the statement just matches no row. */
  private findFile(): DeviceFile | undefined {
    const file = device.files.find(({ id }) => id === this.id);
    if (!file && !isAndroid) throw new Error(`Asset not found: ${this.id}`);
    return file;
  }
}

class Album extends SharedObject {
  constructor(readonly id: string) {
    super();
  }

  static async getAll(): Promise<Album[]> {
    return [...new Set(listAlbumIds())].map((albumId) => new Album(albumId));
  }

  static async getAlbumsMetadata(): Promise<object[]> {
    const albumIds = listAlbumIds();
    device.counters.records += albumIds.length;
    const type = isAndroid ? null : 'album';
    return albumIds.map((id) => ({ id, title: device.albumTitles.get(id) ?? '', type }));
  }

  async getTitle(): Promise<string> {
    beginCall();
    const title = device.albumTitles.get(this.id);
    if (title) return title;
    throw new Error(
      isAndroid
        ? `Call to function 'Album.getTitle' has been rejected.\n→ Caused by: Album with ID=${this.id} does not exist in MediaStore`
        : `Album not found: ${this.id}`,
    );
  }
}

/** Android lists the bucket of every file, with repeats. */
function listAlbumIds(): string[] {
  beginCall();
  if (isAndroid) return device.files.flatMap(({ albumId }) => albumId ?? []);
  if (device.access !== 'all') throw new Error('Unable to grant permissions');
  return [...device.albumTitles.keys()];
}

class Query extends SharedObject {
  private readonly filters: ((file: DeviceFile) => boolean)[] = [];
  private albumId?: string;
  private rowLimit?: number;
  private sortDescriptor?: { key: 'creationTime'; ascending?: boolean };

  within(field: keyof DeviceFile, values: unknown[]): void {
    this.filters.push((file) => values.includes(file[field]));
  }

  album({ id }: Album): void {
    this.albumId = id;
    this.filters.push((file) => file.albumId === id);
  }

  limit(rowLimit: number): void {
    this.rowLimit = rowLimit;
  }

  orderBy(sortDescriptor: Query['sortDescriptor']): void {
    this.sortDescriptor = sortDescriptor;
  }

  async exeForMetadata(): Promise<object[]> {
    beginCall();
    if (!isAndroid && this.albumId !== undefined) {
      const isAlbumVisible = device.access === 'all' && device.albumTitles.has(this.albumId);
      if (!isAlbumVisible) throw new Error(`Album not found: ${this.albumId}`);
    }

    const files = device.files.filter((file) => this.filters.every((matches) => matches(file)));
    if (this.sortDescriptor) {
      const { key, ascending = true } = this.sortDescriptor;
      files.sort(
        (first, second) => ((first[key] ?? 0) - (second[key] ?? 0)) * (ascending ? 1 : -1),
      );
    }
    const records = files.slice(0, this.rowLimit).map(toRecord);
    device.counters.records += records.length;
    return records;
  }
}

function toRecord({ albumId, mediaSubtypes, ...record }: DeviceFile): object {
  return isAndroid ? record : { ...record, mediaSubtypes };
}

function getPermissionResponse(): object {
  const { access } = device;
  const granted = access === 'all' || access === 'limited';
  const ungrantedStatus = access === 'undetermined' ? 'undetermined' : 'denied';
  return {
    granted,
    status: granted ? 'granted' : ungrantedStatus,
    canAskAgain: access !== 'deniedPermanently',
    accessPrivileges: granted ? access : 'none',
    expires: 'never',
  };
}

export const nativeModule = {
  Asset,
  Album,
  Query,

  async getPermissionsAsync(): Promise<object> {
    return getPermissionResponse();
  },

  async requestPermissionsAsync(
    _writeOnly: boolean,
    mediaTypes = ['photo', 'video', 'audio'],
  ): Promise<object> {
    device.requestedMediaTypes = mediaTypes;
    device.access = device.permissionPromptResponse;
    return getPermissionResponse();
  },

  async presentPermissionsPicker(mediaTypes: string[]): Promise<void> {
    device.requestedMediaTypes = mediaTypes;
  },

  addListener(eventName: string, listener: ChangeListener): { remove: () => void } {
    if (eventName === 'mediaLibraryDidChange') changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  },
};
