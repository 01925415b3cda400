import type { AssetMetadata } from '../../src/domain/asset';
import { FakePrompt, type Responder } from './FakePrompt';

export type PermissionResponse = 'allow' | 'limit' | 'deny';
export type DeletionResponse = 'confirm' | 'cancel';
export type FavoriteResponse = 'allow' | 'deny';

export interface SelectionRequest {
  assets: readonly AssetMetadata[];
  selectedAssetIds: string[];
}

export interface FavoriteRequest {
  asset: AssetMetadata;
  isFavorite: boolean;
}

/** Stands for the person who answers the system prompts. */
export interface PromptResponder {
  requestPermission: Responder<void, PermissionResponse>;
  /** Resolves to the complete new limited selection. */
  selectAssets: Responder<SelectionRequest, string[]>;
  confirmDeletion: Responder<AssetMetadata[], DeletionResponse>;
  confirmFavoriteWrite: Responder<FavoriteRequest, FavoriteResponse>;
}

export interface SystemPrompts {
  permission: FakePrompt<void, PermissionResponse>;
  selection: FakePrompt<SelectionRequest, string[]>;
  deletion: FakePrompt<AssetMetadata[], DeletionResponse>;
  favorite: FakePrompt<FavoriteRequest, FavoriteResponse>;
}

const ACCEPTING_RESPONDER: PromptResponder = {
  requestPermission: () => 'allow',
  selectAssets: ({ selectedAssetIds }) => selectedAssetIds,
  confirmDeletion: () => 'confirm',
  confirmFavoriteWrite: () => 'allow',
};

export function createSystemPrompts(responder = ACCEPTING_RESPONDER): SystemPrompts {
  return {
    permission: new FakePrompt(responder.requestPermission),
    selection: new FakePrompt(responder.selectAssets),
    deletion: new FakePrompt(responder.confirmDeletion),
    favorite: new FakePrompt(responder.confirmFavoriteWrite),
  };
}
