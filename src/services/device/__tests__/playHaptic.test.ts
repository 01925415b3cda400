import { Platform } from 'react-native';

import type { HapticEffect } from '../../Services';
import { playHaptic } from '../playHaptic';

const mockPlay = jest.fn<Promise<void>, [functionName: string, type?: string]>();

jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo');
  const hapticsModule = {
    impactAsync: (style: string) => mockPlay('impactAsync', style),
    notificationAsync: (type: string) => mockPlay('notificationAsync', type),
    selectionAsync: () => mockPlay('selectionAsync'),
    performHapticsAsync: (type: string) => mockPlay('performHapticsAsync', type),
  };
  return {
    ...expo,
    requireOptionalNativeModule: (name: string) =>
      name === 'ExpoHaptics' ? hapticsModule : expo.requireOptionalNativeModule(name),
  };
});

const EFFECTS: HapticEffect[] = [
  'threshold',
  'keep',
  'letGo',
  'favorite',
  'unfavorite',
  'selection',
];

beforeEach(() => mockPlay.mockReset());

it('plays a different native haptic for each effect', () => {
  EFFECTS.forEach(playHaptic);

  expect(new Set(mockPlay.mock.calls.map(String)).size).toBe(EFFECTS.length);
});

it('handles a native rejection', async () => {
  mockPlay.mockRejectedValue(new Error('Haptics engine unavailable'));

  playHaptic('keep');

  // Jest fails the running test on an unhandled rejection, which is raised before the next timer.
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(mockPlay).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it.each(EFFECTS)('plays %s without the vibrator permission', (effect) => {
    playHaptic(effect);

    expect(mockPlay).toHaveBeenCalledWith('performHapticsAsync', expect.any(String));
  });

  it.each(EFFECTS)('plays %s with a type that Android 11 supports', (effect) => {
    playHaptic(effect);

    expect(mockPlay.mock.lastCall?.[1]).not.toMatch(/^(toggle|segment|drag|no-haptics)/);
  });
}
