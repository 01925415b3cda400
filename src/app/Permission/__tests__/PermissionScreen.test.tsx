import { screen } from '@testing-library/react-native';

import { openShuffle, pressButton } from '../../../../testing/screens/actions';
import {
  getButton,
  getHeading,
  getImageIds,
  getTab,
  queryButton,
  queryHeading,
} from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';
import { finishAnimations } from '../../../../testing/screens/timers';

const PERMISSION_TITLE = 'Meet your photos again, one at a time';
const LIMITED_BANNER = /^Riffle sees only some photos/;

describe('asking for access', () => {
  it('shows no system prompt before the button is pressed', async () => {
    const { photoLibrary } = await renderApp({ permissionStatus: 'undetermined' });

    expect(photoLibrary.prompts.permission.requests).toEqual([]);
  });

  it('opens the system settings after a refusal', async () => {
    const app = await renderApp({ permissionStatus: 'undetermined' });
    app.photoLibrary.prompts.permission.setResponse('deny');

    await pressButton('Allow access', 'Open system settings');

    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('asks again while the system allows another prompt', async () => {
    await renderApp({ permissionStatus: 'denied' });

    await pressButton('Allow access');

    expect(getHeading('Your memories')).toBeOnTheScreen();
  });

  it('offers no prompt once the system has blocked it', async () => {
    await renderApp({ permissionStatus: 'blocked' });

    expect(queryButton('Allow access')).toBeNull();
  });

  it('reports that the system settings could not be opened', async () => {
    const app = await renderApp({ permissionStatus: 'blocked' });
    app.openSystemSettings.mockRejectedValue(new Error('Injected failure'));

    await pressButton('Open system settings');

    expect(screen.getByText(/^That didn't work/)).toBeOnTheScreen();
  });
});

describe('a change in the system settings', () => {
  it('opens Home once access is granted', async () => {
    const app = await renderApp({ permissionStatus: 'blocked' });

    await app.returnToForeground(() => app.photoLibrary.device.setPermissionStatus('full'));

    expect(getButton(/^Random Shuffle, 10 still to see/)).toBeOnTheScreen();
  });

  it('replaces an open deck with the Permission screen once access is revoked', async () => {
    const app = await renderApp();
    await openShuffle();

    await app.returnToForeground(() => app.photoLibrary.device.setPermissionStatus('blocked'));

    expect(getHeading(PERMISSION_TITLE)).toBeOnTheScreen();
    expect(getImageIds()).toEqual([]);
  });

  it('keeps pending photos through a revocation', async () => {
    const app = await renderApp({ pendingAssetCount: 2 });

    await app.returnToForeground(() => app.photoLibrary.device.setPermissionStatus('blocked'));
    await app.returnToForeground(() => app.photoLibrary.device.setPermissionStatus('full'));

    expect(getTab('Review, 2 waiting')).toBeOnTheScreen();
  });
});

describe('limited access', () => {
  it('opens Home with the banner and only the chosen photos', async () => {
    const { photoLibrary } = await renderApp({ permissionStatus: 'undetermined' });
    photoLibrary.prompts.permission.setResponse('limit');
    photoLibrary.prompts.selection.setResponse(['asset-1', 'asset-2']);

    await pressButton('Allow access');

    expect(getButton(LIMITED_BANNER)).toBeOnTheScreen();
    expect(getButton(/^Random Shuffle, 2 still to see/)).toBeOnTheScreen();
  });

  it('adds the photos that are chosen through the banner', async () => {
    const app = await renderApp({ permissionStatus: 'limited', selectedAssetIds: ['asset-1'] });
    app.photoLibrary.prompts.selection.setResponse(['asset-1', 'asset-2', 'asset-3']);

    await pressButton(LIMITED_BANNER);
    await finishAnimations();

    expect(getButton(/^Random Shuffle, 3 still to see/)).toBeOnTheScreen();
  });

  it('offers to choose photos when none is chosen, and does not call the device empty', async () => {
    await renderApp({ permissionStatus: 'limited' });

    expect(getButton('Choose photos')).toBeOnTheScreen();
    expect(queryHeading('No photos on this device')).toBeNull();
  });
});
