import { screen } from '@testing-library/react-native';

import { createMetadataAt, parseLocalTime } from '../../../../testing/factories';
import { pressButton } from '../../../../testing/screens/actions';
import {
  getButton,
  getLabels,
  getTopCardId,
  queryHeading,
} from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';
import { advanceTime } from '../../../../testing/screens/timers';
import { finishDeck, openNewDeck } from '../../../../testing/swipeHelpers';

// Screen tests start on 14 October 2026.
const ASSETS = ['2019-10-14T09:00', '2019-10-14T18:00', '2022-10-14T09:00', '2020-10-15T09:00'].map(
  (dateTime) => createMetadataAt(dateTime),
);

function getAnniversaryLabels(): string[] {
  return getLabels(screen.queryAllByRole('button', { name: /^(On this day|This week)/ }));
}

describe('"On this day"', () => {
  it('has one action for all years and one cover a year', async () => {
    await renderApp({ assets: ASSETS });

    expect(getAnniversaryLabels()).toEqual([
      'On this day, All years, 3 photos',
      'On this day, 2022, 1 photo',
      'On this day, 2019, 2 photos',
    ]);
  });

  it('opens the deck of one year from its cover', async () => {
    await renderApp({ assets: ASSETS });

    await pressButton(/^On this day, 2022/);

    expect(getTopCardId()).toBe('2022-10-14T09:00');
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('includes photos that were kept before', async () => {
    await renderApp({
      assets: ASSETS,
      seedHistory: (store) => {
        openNewDeck(store);
        finishDeck(store);
      },
    });

    await pressButton(/^On this day, All years/);

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  it('widens to the week when the date has no photos', async () => {
    await renderApp({ assets: [createMetadataAt('2020-10-16T09:00')] });

    expect(getAnniversaryLabels()).toEqual([
      'This week, All years, 1 photo',
      'This week, 2020, 1 photo',
    ]);
  });

  it('is absent when the week has no photos either', async () => {
    await renderApp({ assets: [createMetadataAt('2020-03-01T09:00')] });

    expect(queryHeading(/^(On this day|This week)/)).toBeNull();
  });

  it('rolls over at midnight', async () => {
    jest.setSystemTime(parseLocalTime('2026-10-14T23:59:55'));
    await renderApp({ assets: ASSETS });
    expect(screen.getByText('Wednesday, 14 October')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByText('Thursday, 15 October')).toBeOnTheScreen();
    expect(getButton('On this day, 2020, 1 photo')).toBeOnTheScreen();
  });

  it('rolls over when midnight passed in the background', async () => {
    const app = await renderApp({ assets: ASSETS });

    await app.returnToForeground(() => jest.setSystemTime(parseLocalTime('2026-10-15T08:00')));

    expect(getButton('On this day, 2020, 1 photo')).toBeOnTheScreen();
  });
});
