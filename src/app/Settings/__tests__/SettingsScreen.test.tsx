import { screen } from '@testing-library/react-native';

import {
  openShuffle,
  openTab,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import { getButton, getHeading, getStat, getTab } from '../../../../testing/screens/queries';
import {
  PLATFORM,
  renderApp,
  type AppOptions,
  type TestApp,
} from '../../../../testing/screens/renderApp';
import { colorsByScheme } from '../../../design/colors';

async function openSettings(options?: AppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

describe('appearance', () => {
  it.each([
    { initialAppearance: 'dark', label: 'Light', colors: colorsByScheme.light },
    { initialAppearance: 'light', label: 'Dark', colors: colorsByScheme.dark },
  ] as const)('changes to $label at once', async ({ initialAppearance, label, colors }) => {
    await openSettings({ settings: { appearance: initialAppearance } });

    await pressButton(/^Appearance/);
    await pressRadio(label);

    expect(getHeading('Settings')).toHaveStyle({ color: colors.text });
  });

  it('leaves Swipe dark in the light theme', async () => {
    await renderApp({ settings: { appearance: 'light' } });

    await openShuffle();

    expect(getHeading('Random Shuffle')).toHaveStyle({ color: colorsByScheme.dark.text });
  });
});

describe('language', () => {
  it('survives a restart', async () => {
    const app = await openSettings();
    await pressButton(/^Language/);
    await pressRadio('Русский');

    await app.restart();

    expect(getTab('Настройки')).toBeOnTheScreen();
  });
});

describe('the switches', () => {
  it('turn haptics off', async () => {
    const { playedHaptics } = await openSettings();

    await toggleSwitch('Haptics');
    await openTab('Home');
    await openShuffle();
    await swipe('right');

    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(playedHaptics).toEqual([]);
  });

  it('return swiped photos to the shuffle', async () => {
    await openSettings({ pendingAssetCount: 3 });

    await toggleSwitch('Hide already-swiped photos in shuffle');
    await openTab('Home');

    expect(getButton(/^Random Shuffle, 10 still to see/)).toBeOnTheScreen();
  });
});

describe('"Reset swipe history"', () => {
  beforeEach(async () => {
    await openSettings({ pendingAssetCount: 3 });
    await pressButton('Reset swipe history');
  });

  it('says what stays', () => {
    expect(screen.getByText(/Your lifetime counts and favourites stay/)).toBeOnTheScreen();
  });

  it('changes nothing when it is cancelled', async () => {
    await pressButton('Cancel');

    expect(getTab('Review, 3 waiting')).toBeOnTheScreen();
  });

  it('empties Review', async () => {
    await pressButton('Reset');
    await openTab('Home');

    expect(getStat('To let go: 0')).toBeOnTheScreen();
  });

  it('keeps the lifetime count', async () => {
    await pressButton('Reset');
    await openTab('Home');

    expect(getStat('Swiped: 3')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it('opens the system settings from "Manage access"', async () => {
    const app = await openSettings();

    await pressButton('Photo access, All photos, Manage access');

    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('says when access is limited', async () => {
    await openSettings({ permissionStatus: 'limited' });

    expect(getButton(/^Photo access, Selected photos/)).toBeOnTheScreen();
  });

  it('offers the photo picker under limited access', async () => {
    const { photoLibrary } = await openSettings({ permissionStatus: 'limited' });

    await pressButton('Choose more photos');

    expect(photoLibrary.prompts.selection.requests).toHaveLength(1);
  });

  it('says that the app works on the phone', async () => {
    await openSettings();

    expect(screen.getByText(/^Riffle works entirely on this phone/)).toBeOnTheScreen();
  });

  it('mentions iCloud only on iOS', async () => {
    await openSettings();

    expect(screen.queryAllByText(/iCloud/)).toHaveLength(PLATFORM === 'ios' ? 1 : 0);
  });
});

describe('the version', () => {
  it('is shown', async () => {
    await openSettings();

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });
});
