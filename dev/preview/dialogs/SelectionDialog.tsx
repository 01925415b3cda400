import { useState, type ReactElement } from 'react';

import type { SelectionRequest } from '../../fakes/systemPrompts';
import { AssetThumbnail } from './AssetThumbnail';
import { showDialog, SystemDialog } from './SystemDialog';

/** The grid is not virtualized. Selected assets beyond this count stay selected. */
const MAX_LISTED_ASSET_COUNT = 300;

interface SelectionDialogProps extends SelectionRequest {
  onClose: (assetIds: string[]) => void;
}

function SelectionDialog({
  assets,
  selectedAssetIds,
  onClose,
}: SelectionDialogProps): ReactElement {
  const [draftAssetIds, setDraftAssetIds] = useState(selectedAssetIds);

  function toggleAsset(assetId: string): void {
    setDraftAssetIds((assetIds) =>
      assetIds.includes(assetId) ? assetIds.filter((id) => id !== assetId) : [...assetIds, assetId],
    );
  }

  return (
    <SystemDialog title="Select photos" variant="sheet" onCancel={() => onClose(selectedAssetIds)}>
      <p>{draftAssetIds.length} selected</p>
      <div className="selection-grid">
        {assets.slice(0, MAX_LISTED_ASSET_COUNT).map((asset) => (
          <label key={asset.id}>
            <AssetThumbnail asset={asset} />
            <input
              type="checkbox"
              aria-label={asset.filename ?? asset.id}
              checked={draftAssetIds.includes(asset.id)}
              onChange={() => toggleAsset(asset.id)}
            />
          </label>
        ))}
      </div>
      <div className="dialog-buttons">
        <button onClick={() => onClose(selectedAssetIds)}>Cancel</button>
        <button onClick={() => onClose(draftAssetIds)}>Done</button>
      </div>
    </SystemDialog>
  );
}

export function showSelectionDialog(request: SelectionRequest): Promise<string[]> {
  return showDialog((close) => <SelectionDialog {...request} onClose={close} />);
}
