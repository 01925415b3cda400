import type { AssetMetadata } from '../../src/domain/asset';
import type { LibraryChange, PermissionStatus } from '../../src/services/PhotoLibrary';
import type { LibraryContents } from '../media/MediaManifest';

export type DevicePlatform = 'ios' | 'android';

/** Access, deletions and favorite flags, as a difference from the initial contents. */
export interface DeviceSnapshot {
  permissionStatus: PermissionStatus;
  selectedAssetIds: string[];
  removedAssetIds: string[];
  favoriteOverrides: [assetId: string, isFavorite: boolean][];
}

export interface FakeDeviceOptions extends Partial<DeviceSnapshot> {
  platform: DevicePlatform;
  contents: LibraryContents;
  onSnapshotChange?: (snapshot: DeviceSnapshot) => void;
}

interface ChangeOptions {
  /** Suppresses the change event, as when the change happens while the app is suspended. */
  isSilent?: boolean;
}

const UNSPECIFIED_CHANGE: LibraryChange = { type: 'unspecified' };

/** The state of the phone's library. Tests inspect it, and change it from outside the app. */
export class FakeDevice {
  readonly platform: DevicePlatform;
  private permissionStatus: PermissionStatus;
  private selectedAssetIds: Set<string>;
  private albums: LibraryContents['albums'];
  private readonly assetsById = new Map<string, AssetMetadata>();
  private readonly removedAssetIds = new Set<string>();
  private readonly favoriteOverrides = new Map<string, boolean>();
  private readonly listeners = new Set<(change: LibraryChange) => void>();
  private readonly onSnapshotChange: FakeDeviceOptions['onSnapshotChange'];

  constructor(options: FakeDeviceOptions) {
    this.platform = options.platform;
    this.permissionStatus = options.permissionStatus ?? 'undetermined';
    this.selectedAssetIds = new Set(options.selectedAssetIds);
    this.albums = options.contents.albums;
    this.addAssets(options.contents.assets);
    this.removeAssets(options.removedAssetIds ?? []);
    for (const [assetId, isFavorite] of options.favoriteOverrides ?? []) {
      this.setFavorite([assetId], isFavorite);
    }
    // Assigned last, so that restoring a snapshot does not report one.
    this.onSnapshotChange = options.onSnapshotChange;
  }

  getPermissionStatus(): PermissionStatus {
    return this.permissionStatus;
  }

  hasAccess(): boolean {
    return this.permissionStatus === 'full' || this.permissionStatus === 'limited';
  }

  /** Whether the asset exists and the current permission lets the app read it. */
  isAccessible(assetId: string): boolean {
    const isPermitted =
      this.permissionStatus === 'full' ||
      (this.permissionStatus === 'limited' && this.selectedAssetIds.has(assetId));
    return isPermitted && this.assetsById.has(assetId);
  }

  getSelectedAssetIds(): string[] {
    return [...this.selectedAssetIds];
  }

  getAsset(assetId: string): AssetMetadata | undefined {
    return this.assetsById.get(assetId);
  }

  /** Every asset, whatever the permission. */
  getAssets(): AssetMetadata[] {
    return [...this.assetsById.values()];
  }

  getFavoriteAssetIds(): string[] {
    return this.getAssets()
      .filter((asset) => asset.isFavorite)
      .map((asset) => asset.id);
  }

  getAlbums(): LibraryContents['albums'] {
    return this.albums;
  }

  /** Neither platform emits an event for this: the app sees it at its next status read. */
  setPermissionStatus(permissionStatus: PermissionStatus): void {
    this.permissionStatus = permissionStatus;
    this.reportChange(UNSPECIFIED_CHANGE, { isSilent: true });
  }

  setLimitedSelection(assetIds: readonly string[], { isSilent }: ChangeOptions = {}): void {
    this.selectedAssetIds = new Set(assetIds);
    this.reportChange(UNSPECIFIED_CHANGE, { isSilent: isSilent || this.platform === 'android' });
  }

  addAssets(assets: readonly AssetMetadata[], options?: ChangeOptions): void {
    for (const asset of assets) {
      // MediaStore has no Live Photos. The other subtypes can be inferred there.
      const isUnreported = this.platform === 'android' && asset.subtype === 'livePhoto';
      this.assetsById.set(asset.id, isUnreported ? { ...asset, subtype: null } : asset);
      this.removedAssetIds.delete(asset.id);
    }
    this.reportChange(UNSPECIFIED_CHANGE, options);
  }

  removeAssets(assetIds: readonly string[], options?: ChangeOptions): void {
    for (const assetId of assetIds) {
      this.assetsById.delete(assetId);
      this.removedAssetIds.add(assetId);
    }
    this.reportChange(UNSPECIFIED_CHANGE, options);
  }

  /** A new `filename` and `creationTime` model an id that now names another photo. */
  updateAsset(
    assetId: string,
    metadata: Partial<Omit<AssetMetadata, 'id'>>,
    options?: ChangeOptions,
  ): void {
    const asset = this.assetsById.get(assetId);
    if (!asset) throw new Error(`No asset has the id ${assetId}`);
    this.assetsById.set(assetId, { ...asset, ...metadata });
    this.reportChange({ type: 'updated', assetIds: [assetId] }, options);
  }

  setFavorite(
    assetIds: readonly string[],
    isFavorite: boolean,
    { isSilent }: ChangeOptions = {},
  ): void {
    for (const assetId of assetIds) {
      const asset = this.assetsById.get(assetId);
      if (!asset) continue;
      this.assetsById.set(assetId, { ...asset, isFavorite });
      this.favoriteOverrides.set(assetId, isFavorite);
    }
    this.reportChange(
      { type: 'updated', assetIds: [...assetIds] },
      { isSilent: isSilent || this.platform === 'android' },
    );
  }

  removeAlbum(albumId: string, options?: ChangeOptions): void {
    this.albums = this.albums.filter((album) => album.id !== albumId);
    this.reportChange(UNSPECIFIED_CHANGE, options);
  }

  subscribe(listener: (change: LibraryChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private reportChange(change: LibraryChange, { isSilent }: ChangeOptions = {}): void {
    this.onSnapshotChange?.({
      permissionStatus: this.permissionStatus,
      selectedAssetIds: [...this.selectedAssetIds],
      removedAssetIds: [...this.removedAssetIds],
      favoriteOverrides: [...this.favoriteOverrides],
    });
    if (isSilent || !this.hasAccess()) return;
    // Android's events carry no ids.
    const event = this.platform === 'android' ? UNSPECIFIED_CHANGE : change;
    for (const listener of [...this.listeners]) listener(event);
  }
}
