import type { AssetMetadata } from '../../../src/domain/asset';
import { AssetThumbnail } from './AssetThumbnail';
import { showDialog, SystemDialog } from './SystemDialog';

const MAX_THUMBNAIL_COUNT = 3;

interface AlertOptions<Response> {
  title: string;
  message: string;
  assets?: AssetMetadata[];
  buttons: { label: string; response: Response; isDestructive?: boolean }[];
  /** The response for the Escape key. */
  cancelResponse: Response;
}

export function showAlert<Response>({
  title,
  message,
  assets = [],
  buttons,
  cancelResponse,
}: AlertOptions<Response>): Promise<Response> {
  return showDialog((close) => (
    <SystemDialog title={title} variant="alert" onCancel={() => close(cancelResponse)}>
      <p>{message}</p>
      <div className="alert-thumbnails">
        {assets.slice(0, MAX_THUMBNAIL_COUNT).map((asset) => (
          <AssetThumbnail key={asset.id} asset={asset} />
        ))}
      </div>
      <div className="dialog-buttons">
        {buttons.map(({ label, response, isDestructive }) => (
          <button
            key={label}
            className={isDestructive ? 'destructive' : undefined}
            onClick={() => close(response)}
          >
            {label}
          </button>
        ))}
      </div>
    </SystemDialog>
  ));
}
