import { AppState, type AppStateStatus } from 'react-native';

import type { AppVisibility } from '../../Services';
import { appLifecycle } from '../appLifecycle';

const addEventListener = jest.spyOn(AppState, 'addEventListener');
const remove = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  addEventListener.mockReturnValue({ remove });
});

function collectTransitions(
  initialState: AppStateStatus,
  states: AppStateStatus[],
): AppVisibility[] {
  const transitions: AppVisibility[] = [];
  AppState.currentState = initialState;
  appLifecycle.subscribe((visibility) => transitions.push(visibility));
  const emitChange = addEventListener.mock.lastCall?.[1];
  states.forEach((state) => emitChange?.(state));
  return transitions;
}

it('reports leaving the app and returning to it', () => {
  const transitions = collectTransitions('active', [
    'inactive',
    'background',
    'inactive',
    'active',
  ]);

  expect(transitions).toEqual(['background', 'foreground']);
});

it('reports nothing for an inactive period under a system prompt', () => {
  expect(collectTransitions('active', ['inactive', 'active'])).toEqual([]);
});

it('reports a repeated state once', () => {
  expect(collectTransitions('active', ['background', 'background'])).toEqual(['background']);
});

it('reports the first foreground after a launch in the background', () => {
  expect(collectTransitions('background', ['active'])).toEqual(['foreground']);
});

it('removes its AppState listener on unsubscribe', () => {
  appLifecycle.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
