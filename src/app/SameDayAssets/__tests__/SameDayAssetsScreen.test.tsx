import { screen } from '@testing-library/react-native';

import { createMetadataAt } from '../../../../testing/factories';
import { openOrderedDeck, press, pressButton } from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import {
  getButton,
  getHeading,
  getImageIds,
  getTile,
  getTileIds,
  getTopCardId,
} from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';

const ASSETS = [
  createMetadataAt('2019-03-05T09:00:00', { id: 'morning' }),
  createMetadataAt('2019-03-05T12:00:00', { id: 'burst-0' }),
  createMetadataAt('2019-03-05T12:00:02', { id: 'burst-1', isFavorite: true }),
  createMetadataAt('2019-03-05T12:00:04', { id: 'burst-2' }),
  createMetadataAt('2019-03-05T12:00:06', { id: 'burst-3' }),
  createMetadataAt('2019-03-06T12:00:00', { id: 'next-day' }),
];

// Lets `morning` go and keeps `burst-0`, then opens their day from the card of `burst-1`.
beforeEach(async () => {
  await renderApp({ assets: ASSETS });
  await openOrderedDeck();
  await swipe('left', 'right');
  await pressButton('More actions', 'See this day');
});

describe('"See this day"', () => {
  it("lists only that day's photos", () => {
    expect(getHeading('5 March 2019')).toBeOnTheScreen();
    expect(getTileIds()).toEqual(['morning', 'burst-0', 'burst-1', 'burst-2', 'burst-3']);
  });

  it('shows their decisions', () => {
    expect(getTile('morning')).toHaveAccessibleName(/To let go$/);
    expect(getTile('burst-0')).toHaveAccessibleName(/Kept$/);
  });

  it('groups the shots taken seconds apart', () => {
    expect(screen.getByText('4 shots seconds apart')).toBeOnTheScreen();
  });

  it('leads back to the same card', async () => {
    await pressButton('Back');

    expect(getTopCardId()).toBe('burst-1');
  });

  it("also opens from Review's full view", async () => {
    await pressButton('Back', 'Review, 1 waiting');

    await press(getTile('morning'));
    await pressButton('See this day');

    expect(getTileIds()).toHaveLength(5);
  });
});

describe('comparing', () => {
  beforeEach(() => pressButton(/^Compare/));

  it('starts with the favourite and the earlier keep ticked', () => {
    const checkedTiles = screen.getAllByRole('checkbox', { checked: true });

    expect(checkedTiles.flatMap((tile) => getImageIds(tile))).toEqual(['burst-0', 'burst-1']);
  });

  it('sends the unticked shots to Review', async () => {
    await press(getTile('burst-3'));

    await pressButton('Keep 3, let 1 go', 'Back', 'Review, 2 waiting');

    expect(getTileIds().sort()).toEqual(['burst-2', 'morning']);
  });

  it("takes the shots out of the deck without moving the deck's position", async () => {
    await pressButton('Keep 2, let 2 go', 'Back');

    expect(getTopCardId()).toBe('next-day');
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  it('decides nothing when it is left without the confirmation', async () => {
    await pressButton('Back', 'Back');

    expect(getButton('Review, 1 waiting')).toBeOnTheScreen();
  });
});
