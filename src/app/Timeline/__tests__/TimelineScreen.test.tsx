import { screen } from '@testing-library/react-native';

import { createMetadata, createMetadataAt } from '../../../../testing/factories';
import { pressButton } from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import {
  getButton,
  getHeading,
  getLabels,
  getTopCardId,
} from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';

const ASSETS = ['2019-03-05T12:00', '2019-03-20T12:00', '2019-08-01T12:00', '2021-01-10T12:00'].map(
  (dateTime) => createMetadataAt(dateTime),
);

async function openTimeline(assets = ASSETS): Promise<void> {
  await renderApp({ assets });
  await pressButton(/^Timeline/);
}

describe('Timeline', () => {
  it('has a button for each month with photos, newest year first', async () => {
    await openTimeline();

    expect(getLabels(screen.getAllByRole('button', { name: /swiped$/ }))).toEqual([
      'January 2021, 0 of 1 swiped',
      'March 2019, 0 of 2 swiped',
      'August 2019, 0 of 1 swiped',
    ]);
  });

  it('shows the progress of a month and of its year after a swipe', async () => {
    await openTimeline();

    await pressButton(/^March 2019/);
    await swipe('right');
    await pressButton('Back');

    expect(getButton('March 2019, 1 of 2 swiped')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 swiped')).toBeOnTheScreen();
  });

  it('resumes a month', async () => {
    await openTimeline();
    await pressButton(/^March 2019/);
    await swipe('right');

    await pressButton('Back', /^March 2019/);

    expect(getTopCardId()).toBe('2019-03-20T12:00');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('says when no photo has a date', async () => {
    await openTimeline([createMetadata({ creationTime: null })]);

    expect(getHeading('No dated photos')).toBeOnTheScreen();
  });
});
