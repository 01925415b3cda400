import type { DevicePlatform } from '../../fakes/FakeDevice';
import type { PromptResponder } from '../../fakes/systemPrompts';
import { showSelectionDialog } from './SelectionDialog';
import { showAlert } from './showAlert';

const DELETION_MESSAGES: Record<DevicePlatform, string> = {
  ios: 'Deleted items stay in Recently Deleted for 30 days.',
  android: 'Deleted items are removed from this device permanently.',
};

export function createDialogResponder(platform: DevicePlatform): PromptResponder {
  return {
    requestPermission: () =>
      showAlert({
        title: '“Riffle” would like to access your photos',
        message: 'You can share your whole library, or only the photos that you select.',
        buttons: [
          { label: 'Allow', response: 'allow' },
          { label: 'Limit access', response: 'limit' },
          { label: "Don't allow", response: 'deny' },
        ],
        cancelResponse: 'deny',
      }),

    selectAssets: showSelectionDialog,

    confirmDeletion: (assets) =>
      showAlert({
        title: `Allow “Riffle” to delete ${assets.length === 1 ? 'this item' : `${assets.length} items`}?`,
        message: DELETION_MESSAGES[platform],
        assets,
        buttons: [
          { label: 'Cancel', response: 'cancel' },
          { label: 'Delete', response: 'confirm', isDestructive: true },
        ],
        cancelResponse: 'cancel',
      }),

    confirmFavoriteWrite: ({ asset, isFavorite }) =>
      showAlert({
        title: 'Allow “Riffle” to modify this item?',
        message: `It will be ${isFavorite ? 'added to' : 'removed from'} your favourites.`,
        assets: [asset],
        buttons: [
          { label: 'Deny', response: 'deny' },
          { label: 'Allow', response: 'allow' },
        ],
        cancelResponse: 'deny',
      }),
  };
}
