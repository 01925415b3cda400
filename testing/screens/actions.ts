import { fireEvent, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import { getButton, getTab, type Name } from './queries';
import { flushUpdates } from './timers';

export async function press(element: TestInstance): Promise<void> {
  await fireEvent.press(element);
  await flushUpdates();
}

export async function longPress(element: TestInstance): Promise<void> {
  await fireEvent(element, 'longPress');
  await flushUpdates();
}

/** Presses each button in turn. */
export async function pressButton(...names: Name[]): Promise<void> {
  for (const name of names) await press(getButton(name));
}

/** Presses each radio button in turn. */
export async function pressRadio(...names: Name[]): Promise<void> {
  for (const name of names) await press(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name: Name): Promise<void> {
  return press(screen.getByRole('switch', { name }));
}

/** Picks the custom action with this `label`, as a screen reader's user does. */
export async function performAccessibilityAction(
  element: TestInstance,
  label: string,
): Promise<void> {
  const actions: { name: string; label: string }[] = element.props.accessibilityActions ?? [];
  const action = actions.find((candidate) => candidate.label === label);
  if (!action) throw new Error(`The element has no accessibility action with label=${label}.`);
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await flushUpdates();
}

export function openTab(name: 'Home' | 'Review' | 'Favourites' | 'Settings'): Promise<void> {
  return press(getTab(name === 'Review' ? /^Review/ : name));
}

export function openShuffle(): Promise<void> {
  return pressButton(/^Random Shuffle/);
}

export function openDeckBuilder(): Promise<void> {
  return pressButton(/^Custom Deck/);
}

/** Opens Home's "Biggest first". Photos of one size, as in `createLibrary`, come oldest first. */
export function openOrderedDeck(): Promise<void> {
  return pressButton(/^Biggest first/);
}
