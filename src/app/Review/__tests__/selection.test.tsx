import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getIds, parseLocalTime } from '../../../../testing/factories';
import { longPress, openTab, press, pressButton } from '../../../../testing/screens/actions';
import {
  getButton,
  getHeading,
  getLabels,
  getTile,
  getTileIds,
} from '../../../../testing/screens/queries';
import { renderApp, type TestApp } from '../../../../testing/screens/renderApp';
import { letGoOldestAssets } from '../../../../testing/swipeHelpers';
import type { AppStore } from '../../../store/createAppStore';

/** Lets `asset-0` go on 10 October, `asset-1` yesterday, and `asset-2` and `asset-3` today. */
function letGoOnThreeDays(store: AppStore): void {
  for (const dateTime of ['10T12:00', '13T12:00', '14T10:00', '14T11:00']) {
    jest.setSystemTime(parseLocalTime(`2026-10-${dateTime}`));
    letGoOldestAssets(store, 1);
  }
}

function getTabBarHeight(): number {
  const [tabList] = screen.container.queryAll(({ props }) => props.role === 'tablist');
  const height = StyleSheet.flatten(tabList?.parent?.props.style)?.height;
  if (typeof height !== 'number') throw new Error('The parent of the tab list has no height.');
  return height;
}

let app: TestApp;

async function pressBackButton(): Promise<void> {
  await act(() => app.backButtonHandlers.forEach((handler) => handler()));
}

beforeEach(async () => {
  app = await renderApp({ seedHistory: letGoOnThreeDays });
  await openTab('Review');
});

describe("Review's grid", () => {
  it('starts with the newest decision', () => {
    expect(getTileIds()).toEqual(['asset-3', 'asset-2', 'asset-1', 'asset-0']);
  });

  it('is grouped by the day of the decision', () => {
    expect(getLabels(screen.getAllByRole('button', { name: /^Select, / }))).toEqual([
      'Select, Today',
      'Select, Yesterday',
      'Select, 10 October 2026',
    ]);
  });

  it('drops a photo that was deleted outside the app', async () => {
    await app.changeLibrary(() => app.photoLibrary.device.removeAssets(['asset-2']));

    expect(getTileIds()).toEqual(['asset-3', 'asset-1', 'asset-0']);
  });
});

describe('selecting in Review', () => {
  it('starts with the photo that is long-pressed', async () => {
    await longPress(getTile('asset-1'));

    expect(getHeading('1 selected')).toBeOnTheScreen();
    expect(getTile('asset-1')).toBeChecked();
  });

  it('starts empty from "Select", with both actions disabled', async () => {
    await pressButton('Select');

    expect(getButton('Rescue (0)')).toBeDisabled();
    expect(getButton('Delete (0)')).toBeDisabled();
  });

  it('takes a whole day from the button of its group', async () => {
    await pressButton('Select, Today', 'Rescue (2)');

    expect(getTileIds()).toEqual(['asset-1', 'asset-0']);
  });

  it('takes every photo with "Select all"', async () => {
    await pressButton('Select, Today', 'Select all');

    expect(getHeading('4 selected')).toBeOnTheScreen();
  });

  it('drops a selected photo on a tap', async () => {
    await pressButton('Select, Today');

    await press(getTile('asset-3'));

    expect(getTile('asset-3')).not.toBeChecked();
    expect(getHeading('1 selected')).toBeOnTheScreen();
  });

  it('deletes only the selected photos', async () => {
    await pressButton('Select, Yesterday', 'Delete (1)');

    expect(app.photoLibrary.prompts.deletion.requests.map(getIds)).toEqual([['asset-1']]);
  });

  it('disables "Delete all"', async () => {
    await pressButton('Select, Yesterday');

    expect(getButton('Delete all')).toBeDisabled();
  });

  it('lasts through a cancelled deletion', async () => {
    app.photoLibrary.setDeletionResponse('cancel');

    await pressButton('Select, Today', 'Delete (2)');

    expect(getHeading('2 selected')).toBeOnTheScreen();
  });

  it('ends with the back button', async () => {
    await pressButton('Select, Today');

    await pressBackButton();

    expect(getHeading('Review')).toBeOnTheScreen();
  });

  it('releases the back button once it has ended', async () => {
    await pressButton('Select, Today');

    await pressBackButton();

    expect(app.backButtonHandlers.size).toBe(0);
  });

  it('restores the tab bar at the height that it has on Home', async () => {
    await openTab('Home');
    const expectedHeight = getTabBarHeight();
    await openTab('Review');

    await pressButton('Select, Today', 'Stop selecting');

    expect(getTabBarHeight()).toBe(expectedHeight);
  });
});
