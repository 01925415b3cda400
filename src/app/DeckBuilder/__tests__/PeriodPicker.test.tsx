import { act, screen } from '@testing-library/react-native';

import { createMetadataAt } from '../../../../testing/factories';
import { openDeckBuilder, pressButton, pressRadio } from '../../../../testing/screens/actions';
import { getDatePicker, pickDate } from '../../../../testing/screens/datePicker';
import { getButton, getHeading, getLabels } from '../../../../testing/screens/queries';
import { renderApp, type TestApp } from '../../../../testing/screens/renderApp';

// Screen tests start on 14 October 2026.
const ASSETS = [
  '2019-03-05T12:00',
  '2021-03-20T12:00',
  '2026-07-01T12:00',
  '2026-10-07T12:00',
  '2026-10-08T12:00',
].map((dateTime) => createMetadataAt(dateTime));

async function renderDateRangeType(assets = ASSETS): Promise<TestApp> {
  const app = await renderApp({ assets });
  await openDeckBuilder();
  await pressRadio('Date range');
  return app;
}

describe('a preset', () => {
  it.each([
    { choices: ['Last summer'], name: 'Summer 2026', position: '1 of 1' },
    { choices: ['A year', '2019, 1 photo'], name: '2019', position: '1 of 1' },
    { choices: ['Birthday month', 'March'], name: 'March, every year', position: '1 of 2' },
    { choices: ['Last 7 days'], name: '8 Oct – 14 Oct 2026', position: '1 of 1' },
  ])('starts the deck "$name"', async ({ choices, name, position }) => {
    await renderDateRangeType();

    await pressRadio(...choices);
    await pressButton('Start');

    expect(getHeading(name)).toBeOnTheScreen();
    expect(screen.getByText(position)).toBeOnTheScreen();
  });
});

describe('the year picker', () => {
  it('reaches back to a photo from before 1990', async () => {
    await renderDateRangeType([createMetadataAt('1985-06-01T12:00')]);

    await pressRadio('A year');

    expect(getLabels(screen.getAllByRole('radio', { name: /^\d{4}/ })).at(-1)).toBe(
      '1985, 1 photo',
    );
  });
});

describe('custom dates', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderDateRangeType();
    await pressRadio('Custom dates');
  });

  it('count the photos between the picked dates', async () => {
    await pressButton(/^From/);
    await pickDate(app, '2021-03-20');
    await pressButton(/^To,/);
    await pickDate(app, '2026-10-07');

    expect(screen.getByText('3 photos match')).toBeOnTheScreen();
  });

  it('allow no end before the start or after today', async () => {
    await pressButton(/^To,/);

    expect(getDatePicker(app)).toMatchObject({
      minimumDate: new Date(2026, 9, 8),
      maximumDate: new Date(2026, 9, 14),
    });
  });

  it('move the end along when the start passes it', async () => {
    await pressButton(/^To,/);
    await pickDate(app, '2026-10-09');

    await pressButton(/^From/);
    await pickDate(app, '2026-10-12');

    expect(getButton('To, 12 October 2026')).toBeOnTheScreen();
  });

  it('close the picker when it is dismissed', async () => {
    await pressButton(/^From/);

    await act(() => getDatePicker(app).onDismiss());

    expect(app.mountedDatePickers).toEqual([]);
  });
});
