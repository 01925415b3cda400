import { fireEvent, screen } from '@testing-library/react-native';

import { createLibrary } from '../../../../testing/factories';
import {
  openDeckBuilder,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../../../testing/screens/actions';
import {
  getButton,
  getHeading,
  getImageIds,
  getTopCardId,
  queryButton,
} from '../../../../testing/screens/queries';
import {
  PLATFORM,
  renderApp,
  type AppOptions,
  type TestApp,
} from '../../../../testing/screens/renderApp';

const NAME_LABEL = 'Name (optional)';

async function renderBuilder(options?: AppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await openDeckBuilder();
  return app;
}

function typeName(name: string): Promise<void> {
  return fireEvent.changeText(screen.getByLabelText(NAME_LABEL), name);
}

describe('the deck type', () => {
  it.each([
    { type: 'Oldest first', expectedId: 'asset-0' },
    { type: 'Recent', expectedId: 'asset-2' },
    { type: 'Biggest first', expectedId: 'asset-1' },
  ])('"$type" starts with $expectedId', async ({ type, expectedId }) => {
    await renderBuilder({
      assets: createLibrary(3, (index) => ({ width: index === 1 ? 8000 : 4000 })),
    });

    await pressRadio(type);
    await pressButton('Start');

    expect(getHeading(type)).toBeOnTheScreen();
    expect(getTopCardId()).toBe(expectedId);
  });
});

describe('the live count', () => {
  it('leaves out swiped photos by default', async () => {
    await renderBuilder({ pendingAssetCount: 3 });

    expect(screen.getByText('7 photos match')).toBeOnTheScreen();
  });

  it('includes swiped photos with the switch on', async () => {
    await renderBuilder({ pendingAssetCount: 3 });

    await toggleSwitch('Include already-swiped photos');

    expect(screen.getByText('10 photos match')).toBeOnTheScreen();
  });
});

describe('the name', () => {
  beforeEach(() => renderBuilder());

  it('is saved without its outer spaces', async () => {
    await typeName('  Lisbon ');

    await pressButton('Start', 'Back');

    expect(getButton('Lisbon, 0 of 10')).toBeOnTheScreen();
  });

  it('stops at 40 characters without splitting an emoji', async () => {
    const expectedName = `${'a'.repeat(39)}👩‍👧`;

    await typeName(`${expectedName}b`);

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(expectedName);
  });
});

describe('leaving the builder', () => {
  beforeEach(() => renderBuilder());

  it('asks nothing without a typed name', async () => {
    await pressButton('Back');

    expect(getHeading('Your memories')).toBeOnTheScreen();
  });

  it('keeps a typed name after "Keep editing"', async () => {
    await typeName('Lisbon');

    await pressButton('Back', 'Keep editing');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Lisbon');
  });

  it('saves no deck after "Discard"', async () => {
    await typeName('Lisbon');

    await pressButton('Back', 'Discard');

    expect(getHeading('Your memories')).toBeOnTheScreen();
    expect(queryButton(/^Lisbon/)).toBeNull();
  });
});

describe('the Album type', () => {
  const albums = [{ id: 'trip', title: 'Trip', assetIds: ['asset-4', 'asset-6'] }];

  async function renderAlbumType(options?: AppOptions): Promise<void> {
    await renderBuilder({ albums, ...options });
    await pressRadio('Album');
  }

  it('cannot start before a pick', async () => {
    await renderAlbumType();

    expect(getButton('Start')).toBeDisabled();
  });

  it('lists each album with its count and newest photo', async () => {
    await renderAlbumType();

    expect(getImageIds(getButton('Trip, 2 photos'))).toEqual(['asset-6']);
  });

  it('starts the picked album, oldest first', async () => {
    await renderAlbumType();

    await pressButton(/^Trip/, 'Start');

    expect(getTopCardId()).toBe('asset-4');
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('starts the picked category', async () => {
    await renderAlbumType({
      assets: createLibrary(3, (index) => ({ subtype: index === 2 ? 'panorama' : null })),
    });

    await pressButton('Panoramas, 1 photo', 'Start');

    expect(getTopCardId()).toBe('asset-2');
  });

  it('returns to the list after "Change"', async () => {
    await renderAlbumType();

    await pressButton(/^Videos/, /Change$/);

    expect(getButton('Trip, 2 photos')).toBeOnTheScreen();
  });

  it('offers Live Photos only where the phone reports them', async () => {
    await renderAlbumType();

    expect(queryButton(/^Live Photos/) !== null).toBe(PLATFORM === 'ios');
  });

  it('lists albums under limited access, or says that they need full access', async () => {
    const expectedLabel = { ios: /^Albums need full access/, android: 'Trip, 1 photo' }[PLATFORM];

    await renderAlbumType({ permissionStatus: 'limited', selectedAssetIds: ['asset-4'] });

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it('reads the albums again after a failure', async () => {
    const { photoLibrary } = await renderBuilder({ albums });
    photoLibrary.operations.getAlbums.failNext();
    await pressRadio('Album');

    await pressButton("Couldn't read albums, Try again");

    expect(getButton('Trip, 2 photos')).toBeOnTheScreen();
  });
});
