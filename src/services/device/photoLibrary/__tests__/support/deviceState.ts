import type { MediaSubtype } from 'expo-media-library';
import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** A row of MediaStore's Files table, or a PHAsset, in the units that the native module returns. */
export interface DeviceFile {
  id: string;
  filename: string | null;
  mediaType: 'image' | 'video' | 'audio' | 'unknown';
  width: number | null;
  height: number | null;
  duration: number | null;
  creationTime: number | null;
  modificationTime: number | null;
  isFavorite: boolean;
  mediaSubtypes: `${MediaSubtype}`[];
  albumId: string | null;
}

interface DeviceState {
  files: DeviceFile[];
  /** Null is Android's storage root, which has no display name. */
  albumTitles: Map<string, string | null>;
  /** iOS has no `deniedOnce`: its first denial is final. */
  access: 'undetermined' | 'deniedOnce' | 'deniedPermanently' | 'limited' | 'all';
  permissionPromptResponse: DeviceState['access'];
  writePromptResponse: 'allow' | 'refuse';
  /** What iOS reports for PHPhotosError.userCancelled, in the system language. */
  iosCancellationMessage: string;
  ignoresFavoriteWrites: boolean;
  /** While set, queries and writes reject with it. */
  failure: Error | null;
  requestedMediaTypes: string[];
  /** Native calls, created shared objects and transferred records. */
  counters: { calls: number; sharedObjects: number; records: number };
}

function createDeviceState(): DeviceState {
  return {
    files: [],
    albumTitles: new Map(),
    access: 'all',
    permissionPromptResponse: 'all',
    writePromptResponse: 'allow',
    iosCancellationMessage:
      'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)',
    ignoresFavoriteWrites: false,
    failure: null,
    requestedMediaTypes: [],
    counters: { calls: 0, sharedObjects: 0, records: 0 },
  };
}

export const device = createDeviceState();

export function resetDevice(): void {
  Object.assign(device, createDeviceState());
}

export function addFile(overrides: Partial<DeviceFile> = {}): DeviceFile {
  const rowNumber = device.files.length + 1;
  const collection = overrides.mediaType === 'video' ? 'video' : 'images';
  const file: DeviceFile = {
    id: isAndroid
      ? `content://media/external/${collection}/media/${rowNumber}`
      : `ph://26687849-33F9-4402-8EC0-${String(rowNumber).padStart(12, '0')}/L0/001`,
    filename: `IMG_${rowNumber}.JPG`,
    mediaType: 'image',
    width: 4032,
    height: 3024,
    duration: null,
    creationTime: Date.UTC(2020, 0, 1),
    modificationTime: Date.UTC(2021, 0, 1),
    isFavorite: false,
    mediaSubtypes: [],
    albumId: null,
    ...overrides,
  };
  device.files.push(file);
  return file;
}

export function addFiles(count: number, overrides: Partial<DeviceFile> = {}): DeviceFile[] {
  return Array.from({ length: count }, () => addFile(overrides));
}

/** Returns the album's id. */
export function addAlbum(title: string | null): string {
  const albumId = `album-${device.albumTitles.size + 1}`;
  device.albumTitles.set(albumId, title);
  return albumId;
}
