import { createMetadataAt } from '../../../../testing/factories';
import { openTab, pressButton } from '../../../../testing/screens/actions';
import { pickDate } from '../../../../testing/screens/datePicker';
import { getButton, getHeading, getImageIds } from '../../../../testing/screens/queries';
import { renderApp, type TestApp } from '../../../../testing/screens/renderApp';
import { openNewDeck } from '../../../../testing/swipeHelpers';

// Screen tests start on 14 October 2026, so both photos belong to "On this day".
const LIBRARY = {
  assets: [
    createMetadataAt('2019-10-14T12:00', { id: 'hidden' }),
    createMetadataAt('2022-10-14T12:00', { id: 'visible' }),
  ],
  albums: [{ id: 'private', title: 'Private', assetIds: ['hidden'] }],
};

async function openExclusionFilters(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Never show/);
}

async function returnToHome(): Promise<void> {
  await pressButton('Back');
  await openTab('Home');
}

async function excludeAlbum(): Promise<void> {
  await pressButton('Hide an album', /^Private/);
}

async function excludeDateRange(app: TestApp): Promise<void> {
  await pressButton('Hide a date range', /^From/);
  await pickDate(app, '2019-01-01');
  await pressButton(/^To,/);
  await pickDate(app, '2019-12-31');
  await pressButton('Hide these dates');
}

describe.each([
  { filterType: 'album', addFilter: excludeAlbum },
  { filterType: 'date range', addFilter: excludeDateRange },
])('a hidden $filterType', ({ addFilter }) => {
  let app: TestApp;

  beforeEach(async () => {
    // The saved deck would take the oldest photo as its cover.
    app = await renderApp({ ...LIBRARY, seedHistory: (store) => openNewDeck(store) });
    await openExclusionFilters();
    await addFilter(app);
  });

  it('leaves the shuffle and "On this day"', async () => {
    await returnToHome();

    expect(getButton(/^Random Shuffle, 1 still to see/)).toBeOnTheScreen();
    expect(getButton('On this day, All years, 1 photo')).toBeOnTheScreen();
  });

  it('is on no cover', async () => {
    await returnToHome();

    expect(getImageIds()).toEqual(['visible']);
  });

  it('is on no cover while the next launch is indexing', async () => {
    app.photoLibrary.operations.getAllAssets.hold();

    await app.restart();

    expect(getImageIds()).toEqual(['visible']);
  });

  it('returns after "Show again"', async () => {
    await pressButton(/Show again$/);
    await returnToHome();

    expect(getButton(/^Random Shuffle, 2 still to see/)).toBeOnTheScreen();
  });
});

describe('a hidden album that cannot be read at launch', () => {
  beforeEach(async () => {
    const app = await renderApp(LIBRARY);
    await openExclusionFilters();
    await excludeAlbum();
    app.photoLibrary.operations.getAlbumAssetIds.setFailing(true);
    await app.restart();
  });

  it('is named in the error', () => {
    expect(getHeading("Couldn't read the hidden album “Private”")).toBeOnTheScreen();
  });

  it('stops blocking the library after "Show again"', async () => {
    await openExclusionFilters();
    await pressButton(/Show again$/);
    await returnToHome();
    await pressButton('Try again');

    expect(getButton(/^Random Shuffle, 2 still to see/)).toBeOnTheScreen();
  });
});

it('names a hidden album that makes a refresh fail', async () => {
  const app = await renderApp(LIBRARY);
  await openExclusionFilters();
  await excludeAlbum();
  await returnToHome();
  app.photoLibrary.operations.getAlbumAssetIds.setFailing(true);

  await app.returnToForeground();

  expect(getButton("Couldn't read the hidden album “Private”, Try again")).toBeOnTheScreen();
});

describe('the album picker', () => {
  it('says when the device has no albums', async () => {
    await renderApp({ ...LIBRARY, albums: [] });
    await openExclusionFilters();

    await pressButton('Hide an album');

    expect(getHeading('No albums on this device')).toBeOnTheScreen();
  });

  it('lists the albums when a failed listing is tried again', async () => {
    const app = await renderApp(LIBRARY);
    await openExclusionFilters();
    app.photoLibrary.operations.getAlbums.failNext();

    await pressButton('Hide an album', 'Try again');

    expect(getButton(/^Private/)).toBeOnTheScreen();
  });
});

describe('the date range form', () => {
  it('hides nothing when it is cancelled', async () => {
    await renderApp(LIBRARY);
    await openExclusionFilters();

    await pressButton('Hide a date range', 'Cancel', 'Back');

    expect(getButton('Never show, Nothing hidden')).toBeOnTheScreen();
  });
});
