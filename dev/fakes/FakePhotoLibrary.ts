import type { Album, AssetMetadata } from '../../src/domain/asset';
import {
  MAX_DELETION_BATCH_SIZE,
  type LibraryChange,
  type PermissionStatus,
  type PhotoLibrary,
  type PhotoLibraryCapabilities,
} from '../../src/services/PhotoLibrary';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeDevice, type FakeDeviceOptions } from './FakeDevice';
import { FakeOperation } from './FakeOperation';
import {
  createSystemPrompts,
  type DeletionResponse,
  type PromptResponder,
  type SystemPrompts,
} from './systemPrompts';

interface FakePhotoLibraryOptions extends FakeDeviceOptions {
  /** Android's prompts move it to the background and back. */
  appLifecycle?: FakeAppLifecycle;
  /** By default every prompt is accepted. */
  responder?: PromptResponder;
}

function sortNewestFirst(assets: AssetMetadata[]): AssetMetadata[] {
  return assets.sort((first, second) => (second.creationTime ?? 0) - (first.creationTime ?? 0));
}

/** Behaves as the photo library of `platform` does, including its prompts and its rejections. */
export class FakePhotoLibrary implements PhotoLibrary {
  readonly capabilities: PhotoLibraryCapabilities;
  readonly device: FakeDevice;
  readonly prompts: SystemPrompts;
  readonly operations = {
    getNewestAssets: new FakeOperation('getNewestAssets'),
    getAllAssets: new FakeOperation('getAllAssets'),
    getAlbums: new FakeOperation('getAlbums'),
    getAlbumAssetIds: new FakeOperation('getAlbumAssetIds'),
    /** Applies to each of the four reads above. */
    read: new FakeOperation('read'),
    setFavorite: new FakeOperation('setFavorite'),
    deleteAssets: new FakeOperation('deleteAssets'),
  };

  private readonly isAndroid: boolean;
  private readonly appLifecycle: FakeAppLifecycle;
  private readonly writableAssetIds = new Set<string>();
  private retainedAssetIds = new Set<string>();
  private isPromptOpen = false;

  constructor(options: FakePhotoLibraryOptions) {
    this.device = new FakeDevice(options);
    this.prompts = createSystemPrompts(options.responder);
    this.appLifecycle = options.appLifecycle ?? new FakeAppLifecycle();
    this.isAndroid = options.platform === 'android';
    this.capabilities = {
      isDeletionPermanent: this.isAndroid,
      promptsOnFavoriteWrite: this.isAndroid,
      backgroundsAppOnPrompt: this.isAndroid,
      downloadsCloudAssets: !this.isAndroid,
      reportsLivePhotos: !this.isAndroid,
      listsAlbumsUnderLimitedAccess: this.isAndroid,
    };
  }

  setDeletionResponse(response: DeletionResponse): void {
    this.prompts.deletion.setResponse(response);
  }

  /** A confirmed deletion reports success but leaves these assets on the device. */
  setRetainedAssetIds(assetIds: readonly string[]): void {
    this.retainedAssetIds = new Set(assetIds);
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.device.getPermissionStatus();
  }

  async requestPermission(): Promise<PermissionStatus> {
    const previousStatus = this.device.getPermissionStatus();
    if (previousStatus !== 'undetermined' && previousStatus !== 'denied') return previousStatus;

    await this.runPrompt(async () => {
      const response = await this.prompts.permission.show();
      if (response === 'deny') {
        const canAskAgain = this.isAndroid && previousStatus === 'undetermined';
        this.device.setPermissionStatus(canAskAgain ? 'denied' : 'blocked');
        return;
      }
      if (response === 'limit') await this.showSelectionPrompt();
      this.device.setPermissionStatus(response === 'limit' ? 'limited' : 'full');
    });
    return this.device.getPermissionStatus();
  }

  async presentLimitedAccessPicker(): Promise<void> {
    if (this.device.getPermissionStatus() !== 'limited') return;
    const selection = this.runPrompt(() => this.showSelectionPrompt());
    // iOS resolves when the picker opens, and reports the choice through a change event.
    if (this.isAndroid) await selection;
  }

  async getNewestAssets(limit: number): Promise<AssetMetadata[]> {
    const assets = sortNewestFirst(this.getAccessibleAssets()).slice(0, limit);
    return this.deliverRead(this.operations.getNewestAssets, assets);
  }

  async getAllAssets(): Promise<AssetMetadata[]> {
    return this.deliverRead(this.operations.getAllAssets, this.getAccessibleAssets());
  }

  async getAlbums(): Promise<Album[]> {
    this.assertAlbumAccess();
    const albums = this.device
      .getAlbums()
      // An Android album is a directory, which is listed only through its readable files.
      .filter(({ assetIds }) => !this.isAndroid || this.findAccessibleAssets(assetIds).length > 0)
      .map(({ id, title }) => ({ id, title }));
    return this.deliverRead(this.operations.getAlbums, albums);
  }

  async getAlbumAssetIds(albumId: string): Promise<string[] | null> {
    this.assertAlbumAccess();
    const album = this.device.getAlbums().find(({ id }) => id === albumId);
    const assetIds = album
      ? sortNewestFirst(this.findAccessibleAssets(album.assetIds)).map(({ id }) => id)
      : null;
    return this.deliverRead(this.operations.getAlbumAssetIds, assetIds);
  }

  async setFavorite(assetId: string, isFavorite: boolean): Promise<'written' | 'refused'> {
    await this.operations.setFavorite.applyFaults();
    const [asset] = this.findAccessibleAssets([assetId]);
    if (!asset) throw new Error(`No accessible asset has the id ${assetId}`);

    if (this.isAndroid && !this.writableAssetIds.has(assetId)) {
      const response = await this.runPrompt(() =>
        this.prompts.favorite.show({ asset, isFavorite }),
      );
      if (response === 'deny') return 'refused';
      this.writableAssetIds.add(assetId);
    }
    this.device.setFavorite([assetId], isFavorite);
    return 'written';
  }

  async deleteAssets(assetIds: readonly string[]): Promise<'confirmed' | 'cancelled'> {
    await this.operations.deleteAssets.applyFaults();
    if (!this.device.hasAccess()) throw new Error('deleteAssets requires photo access');
    const assets = this.findAccessibleAssets(assetIds);
    if (this.isAndroid && assetIds.length > MAX_DELETION_BATCH_SIZE) {
      throw new Error(`assetIds has ${assetIds.length} ids, over ${MAX_DELETION_BATCH_SIZE}`);
    }
    if (this.isAndroid && assets.length < assetIds.length) {
      throw new Error('assetIds contains the id of a missing asset');
    }
    if (assets.length === 0) return 'confirmed';

    return this.runPrompt(async () => {
      if ((await this.prompts.deletion.show(assets)) === 'cancel') return 'cancelled';
      this.device.removeAssets(
        assets.map(({ id }) => id).filter((id) => !this.retainedAssetIds.has(id)),
      );
      return 'confirmed';
    });
  }

  subscribeToChanges(listener: (change: LibraryChange) => void): () => void {
    // On iOS, registering an observer this early would show the permission prompt.
    if (this.device.getPermissionStatus() === 'undetermined') {
      throw new Error('subscribeToChanges was called before requestPermission');
    }
    return this.device.subscribe(listener);
  }

  private getAccessibleAssets(): AssetMetadata[] {
    const assets = this.device.getAssets();
    if (this.device.getPermissionStatus() === 'full') return assets;
    return assets.filter(({ id }) => this.device.isAccessible(id));
  }

  private findAccessibleAssets(assetIds: readonly string[]): AssetMetadata[] {
    return assetIds
      .filter((assetId) => this.device.isAccessible(assetId))
      .flatMap((assetId) => this.device.getAsset(assetId) ?? []);
  }

  private assertAlbumAccess(): void {
    const isLimited = this.device.getPermissionStatus() === 'limited';
    if (isLimited && !this.capabilities.listsAlbumsUnderLimitedAccess) {
      throw new Error('Albums are unavailable under limited access');
    }
  }

  /** `result` is computed before the faults apply, so a held read can return stale rows. */
  private async deliverRead<Result>(operation: FakeOperation, result: Result): Promise<Result> {
    await Promise.all([operation.applyFaults(), this.operations.read.applyFaults()]);
    return result;
  }

  private async showSelectionPrompt(): Promise<void> {
    const assetIds = await this.prompts.selection.show({
      assets: sortNewestFirst(this.device.getAssets()),
      selectedAssetIds: this.device.getSelectedAssetIds(),
    });
    this.device.setLimitedSelection(assetIds);
  }

  private async runPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    if (!this.isAndroid) return showPrompt();
    // A phone can leave one of two concurrent prompts unsettled. A rejection is easier to trace.
    if (this.isPromptOpen) throw new Error('Another system prompt is already open');
    this.isPromptOpen = true;
    return this.appLifecycle.runInBackground(() =>
      showPrompt().finally(() => {
        this.isPromptOpen = false;
      }),
    );
  }
}
