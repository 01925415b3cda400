import type { HapticEffect } from '../services/Services';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** The returned function does nothing while the haptics setting is off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { playHaptic } = useServices();
  const isEnabled = useAppSelector((state) => state.settings.haptics);
  return (effect) => {
    if (isEnabled) playHaptic(effect);
  };
}
