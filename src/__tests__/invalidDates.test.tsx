import { screen } from '@testing-library/react-native';

import { createMetadata, createMetadataAt } from '../../testing/factories';
import {
  openDeckBuilder,
  openOrderedDeck,
  pressButton,
  pressRadio,
} from '../../testing/screens/actions';
import { swipe } from '../../testing/screens/gestures';
import { getLabels, getTopCardId, queryButton } from '../../testing/screens/queries';
import { renderApp } from '../../testing/screens/renderApp';

const INVALID_TIMES = [0, null, Date.UTC(52_000, 0, 1)];

describe('photos dated 0, null and the year 52000', () => {
  beforeEach(() =>
    renderApp({
      assets: [
        createMetadataAt('2019-03-05T12:00'),
        ...INVALID_TIMES.map((creationTime, index) =>
          createMetadata({ id: `undated-${index}`, creationTime }),
        ),
      ],
    }),
  );

  it('read "Date unknown" on their cards', async () => {
    await openOrderedDeck();

    for (const index of INVALID_TIMES.keys()) {
      await swipe('right');
      expect(getTopCardId()).toBe(`undated-${index}`);
      expect(screen.getByText('Date unknown')).toBeOnTheScreen();
    }
  });

  it('offer no "See this day"', async () => {
    await openOrderedDeck();
    await swipe('right');

    await pressButton('More actions');

    expect(queryButton('See this day')).toBeNull();
  });

  it('leave the year picker at this year to 1990', async () => {
    await openDeckBuilder();

    await pressRadio('Date range', 'A year');

    const labels = getLabels(screen.getAllByRole('radio', { name: /^\d{4}/ }));
    expect([labels[0], labels.at(-1)]).toEqual(['2026, 0 photos', '1990, 0 photos']);
  });

  it('add no year to Timeline', async () => {
    await pressButton(/^Timeline/);

    expect(screen.getByRole('heading', { name: /^\d+$/ })).toHaveTextContent('2019');
  });
});
