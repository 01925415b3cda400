import { screen } from '@testing-library/react-native';

import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { openShuffle, pressButton } from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import {
  getHeading,
  getStat,
  getTopCardId,
  queryHeading,
} from '../../../../testing/screens/queries';
import {
  createAppServices,
  renderApp,
  renderAppWithServices,
} from '../../../../testing/screens/renderApp';
import { Formatter } from '../../../i18n/Formatter';
import {
  FORMAT_VERSION,
  getCollectionKey,
  VERSION_KEY,
} from '../../../store/persistence/storageFormat';

describe('a failed storage read', () => {
  it('shows an error instead of Home', async () => {
    const services = await createAppServices();
    services.storage.operations.read.failNext();

    await renderAppWithServices(services);

    expect(getHeading("Couldn't open your swipe history")).toBeOnTheScreen();
    expect(queryHeading('Your memories')).toBeNull();
  });

  it('opens the history after "Try again"', async () => {
    const services = await createAppServices({ pendingAssetCount: 2 });
    services.storage.operations.read.failNext();
    await renderAppWithServices(services);

    await pressButton('Try again');

    expect(getStat('Swiped: 2')).toBeOnTheScreen();
  });
});

describe('stored data', () => {
  it('asks for an update when its format is newer', async () => {
    await renderApp({ storage: new FakeStorage([[VERSION_KEY, String(FORMAT_VERSION + 1)]]) });

    expect(getHeading('Riffle needs an update')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { storage } = await renderApp();
    await openShuffle();
    storage.operations.write.setFailing(true);

    await swipe('right');

    expect(screen.getByText(/^Couldn't save your progress/)).toBeOnTheScreen();
  });

  it('resumes the shuffle after a restart', async () => {
    const app = await renderApp();
    await openShuffle();
    await swipe('right', 'left');
    const assetId = getTopCardId();

    await app.restart();
    await openShuffle();

    expect(getTopCardId()).toBe(assetId);
    expect(screen.getByText('3 of 10')).toBeOnTheScreen();
  });
});

describe('an unreadable stored value', () => {
  const DIALOG_TITLE = "Some saved data couldn't be read";

  beforeEach(async () => {
    const services = await createAppServices({ pendingAssetCount: 2 });
    services.storage.setValue(getCollectionKey('decks'), '{');
    await renderAppWithServices(services);
  });

  it('is reported', () => {
    expect(getHeading(DIALOG_TITLE)).toBeOnTheScreen();
  });

  it('leaves the rest of the history available after "Got it"', async () => {
    await pressButton('Got it');

    expect(queryHeading(DIALOG_TITLE)).toBeNull();
    expect(getStat('To let go: 2')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    await renderApp({ pendingAssetCount: 1 });
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(Formatter.prototype, 'formatPercent').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await pressButton('Stats');
  });

  it('shows the recovery screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('leads back to Home with the progress intact', async () => {
    await pressButton('Back home');

    expect(getStat('To let go: 1')).toBeOnTheScreen();
  });
});
