import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import type { TabParamList } from '../../navigation/routes';
import type { Selection } from './useSelection';

/** While selecting, the selection bar replaces the tab bar and the back button ends the mode. */
export function useSelectionNavigation({ isActive, stop }: Selection): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const isFocused = useIsFocused();
  const { interceptBackButton } = useServices();
  const stopSelection = useEffectEvent(stop);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isActive ? { display: 'none' } : undefined });
  }, [isActive, navigation]);

  useEffect(() => {
    if (isActive && isFocused) return interceptBackButton(() => stopSelection());
  }, [isActive, isFocused, interceptBackButton]);
}
