import { screen } from '@testing-library/react-native';

import { parseLocalTime } from '../../../../testing/factories';
import { openTab, pressButton } from '../../../../testing/screens/actions';
import { getLabels, getStat } from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';
import { openNewDeck, swipeCards, swipeTopCard } from '../../../../testing/swipeHelpers';
import type { AppStore } from '../../../store/createAppStore';

/** Swipes twice yesterday and three times today. The first two swipes let photos go. */
function swipeOnTwoDays(store: AppStore): void {
  openNewDeck(store);
  jest.setSystemTime(parseLocalTime('2026-10-13T12:00'));
  swipeCards(store, 'left', 2);
  jest.setSystemTime(parseLocalTime('2026-10-14T12:00'));
  swipeCards(store, 'right', 2);
  swipeTopCard(store, 'up');
}

describe('Stats', () => {
  beforeEach(() => renderApp({ seedHistory: swipeOnTwoDays }));

  it('shows the streak and the lifetime counters', async () => {
    await pressButton('Stats');

    expect(getLabels(screen.getAllByRole('group'))).toEqual([
      'Streak: 2 days',
      'Swiped: 5',
      'Kept: 3',
      'Let go: 2',
      'Favourited: 1',
      'Rescued: 0',
      'Deleted: 0',
      'Space cleared: None yet',
    ]);
  });

  it('shows the share of the library that was revisited', async () => {
    await pressButton('Stats');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('describes each of the 14 days of the chart as text', async () => {
    await pressButton('Stats');

    const [description = ''] = getLabels([screen.getByRole('img')]);
    const days = description.split('; ');
    expect(days).toHaveLength(14);
    expect(days.slice(-3)).toEqual([
      '12 October: 0 swipes',
      '13 October: 2 swipes',
      '14 October: 3 swipes',
    ]);
  });

  it('shows the space that a deletion cleared', async () => {
    await openTab('Review');
    await pressButton('Delete all', 'Done');
    await openTab('Home');

    await pressButton('Stats');

    expect(getStat('Space cleared: about 6 MB')).toBeOnTheScreen();
  });
});
