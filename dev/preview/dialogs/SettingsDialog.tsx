import { useState, type ReactElement } from 'react';

import type { PermissionStatus } from '../../../src/services/PhotoLibrary';
import type { FakeDevice } from '../../fakes/FakeDevice';
import { showSelectionDialog } from './SelectionDialog';
import { showDialog, SystemDialog } from './SystemDialog';

const ACCESS_OPTIONS: { label: string; status: PermissionStatus }[] = [
  { label: 'None', status: 'blocked' },
  { label: 'Limited access', status: 'limited' },
  { label: 'Full access', status: 'full' },
];

interface SettingsDialogProps {
  device: FakeDevice;
  onClose: () => void;
}

function SettingsDialog({ device, onClose }: SettingsDialogProps): ReactElement {
  const [selectedStatus, setSelectedStatus] = useState(
    device.hasAccess() ? device.getPermissionStatus() : 'blocked',
  );

  function changeStatus(status: PermissionStatus): void {
    setSelectedStatus(status);
    device.setPermissionStatus(status);
  }

  async function editSelection(): Promise<void> {
    const assetIds = await showSelectionDialog({
      assets: device.getAssets(),
      selectedAssetIds: device.getSelectedAssetIds(),
    });
    // The app is suspended while the system settings are open.
    device.setLimitedSelection(assetIds, { isSilent: true });
  }

  return (
    <SystemDialog title="System settings" variant="sheet" onCancel={onClose}>
      <p>Allow “Riffle” to access your photos</p>
      <div className="settings-group" role="radiogroup" aria-label="Photo access">
        {ACCESS_OPTIONS.map(({ label, status }) => (
          <label key={status}>
            {label}
            <input
              type="radio"
              name="access"
              checked={status === selectedStatus}
              onChange={() => changeStatus(status)}
            />
          </label>
        ))}
      </div>
      {selectedStatus === 'limited' && (
        <div className="settings-group">
          <button onClick={editSelection}>Edit selected photos</button>
        </div>
      )}
      <div className="dialog-buttons">
        <button onClick={onClose}>Back to Riffle</button>
      </div>
    </SystemDialog>
  );
}

export function showSettingsDialog(device: FakeDevice): Promise<void> {
  return showDialog((close) => <SettingsDialog device={device} onClose={close} />);
}
