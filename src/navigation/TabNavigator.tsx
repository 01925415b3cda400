import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { FavoritesScreen } from '../app/Favorites/FavoritesScreen';
import { HomeScreen } from '../app/Home/HomeScreen';
import { ReviewScreen } from '../app/Review/ReviewScreen';
import { SettingsScreen } from '../app/Settings/SettingsScreen';
import { Icon } from '../components/Icon';
import { fixedColors } from '../design/colors';
import { useColors } from '../design/theme';
import { typography } from '../design/typography';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useTabBarHeight } from '../hooks/useTabBarHeight';
import { useLocalization } from '../i18n/LocalizationProvider';
import { selectPendingCount } from '../store/decisions/decisionSelectors';
import type { TabParamList } from './routes';

const MAX_BADGE_COUNT = 999;
const BADGE_CHARACTER_WIDTH = 7;
const BADGE_PADDING = 11;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(
  title: string,
  icon: 'home' | 'trash' | 'star' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'accent' : 'textMuted'}
        size={24}
      />
    ),
  };
}

function getBadgeOptions(count: number): BottomTabNavigationOptions {
  const text = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  // Without a width of its own, the badge is limited to the icon's and truncates its text.
  const width = BADGE_PADDING + text.length * BADGE_CHARACTER_WIDTH;
  return {
    tabBarBadge: text,
    tabBarBadgeStyle: {
      ...typography.controlLabel,
      lineHeight: 18,
      top: 0,
      start: 19,
      end: 'auto',
      width,
      maxWidth: width,
      paddingHorizontal: 0,
      color: fixedColors.white,
      backgroundColor: fixedColors.badge,
    },
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useLocalization();
  const colors = useColors();
  const height = useTabBarHeight();
  const pendingCount = useFocusedSelector(selectPendingCount) ?? 0;

  const badgeOptions: BottomTabNavigationOptions | false = pendingCount > 0 && {
    ...getBadgeOptions(pendingCount),
    tabBarAccessibilityLabel: t('tabs.reviewWithCount', { total: pendingCount }),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.controlLabel,
        tabBarStyle: { height },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={getTabOptions(t('tabs.home'), 'home')}
      />
      <Tab.Screen
        name="Review"
        component={ReviewScreen}
        options={{ ...getTabOptions(t('tabs.review'), 'trash'), ...badgeOptions }}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={getTabOptions(t('tabs.favorites'), 'star')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
