import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { useTabBarHeight } from '../../hooks/useTabBarHeight';
import type { TabParamList } from '../../navigation/routes';
import type { Selection } from './useSelection';

/** While selecting, the selection bar replaces the tab bar and the back button ends the mode. */
export function useSelectionNavigation({ isActive, stop }: Selection): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const isFocused = useIsFocused();
  const { interceptBackButton } = useServices();
  const height = useTabBarHeight();
  const stopSelection = useEffectEvent(stop);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isActive ? { display: 'none' } : { height } });
  }, [isActive, height, navigation]);

  useEffect(() => {
    if (isActive && isFocused) return interceptBackButton(() => stopSelection());
  }, [isActive, isFocused, interceptBackButton]);
}
