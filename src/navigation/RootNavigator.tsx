import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AssetViewerScreen } from '../app/AssetViewer/AssetViewerScreen';
import { BurstComparisonScreen } from '../app/BurstComparison/BurstComparisonScreen';
import { DeckBuilderScreen } from '../app/DeckBuilder/DeckBuilderScreen';
import { ExclusionAlbumPickerScreen } from '../app/ExclusionAlbumPicker/ExclusionAlbumPickerScreen';
import { ExclusionFiltersScreen } from '../app/ExclusionFilters/ExclusionFiltersScreen';
import { PermissionScreen } from '../app/Permission/PermissionScreen';
import { SameDayAssetsScreen } from '../app/SameDayAssets/SameDayAssetsScreen';
import { SavedDecksScreen } from '../app/SavedDecks/SavedDecksScreen';
import { StatsScreen } from '../app/Stats/StatsScreen';
import { SwipeScreen } from '../app/Swipe/SwipeScreen';
import { TimelineScreen } from '../app/Timeline/TimelineScreen';
import { colorsByScheme, type ColorScheme } from '../design/colors';
import { ColorSchemeContext } from '../design/theme';
import { useAppSelector } from '../hooks/useStore';
import { selectHasAccess } from '../store/library/librarySelectors';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function getNavigationTheme(colorScheme: ColorScheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, surface, text, border } = colorsByScheme[colorScheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: surface, text, border },
  };
}

export function RootNavigator(): ReactNode {
  const hasAccess = useAppSelector(selectHasAccess);
  const theme = getNavigationTheme(use(ColorSchemeContext));
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasAccess ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {/* The back gesture would take over the right swipe, and paging in the full view. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="Swipe" component={SwipeScreen} />
              <Stack.Screen
                name="AssetViewer"
                component={AssetViewerScreen}
                options={{ animation: 'fade' }}
              />
            </Stack.Group>
            <Stack.Screen name="DeckBuilder" component={DeckBuilderScreen} />
            <Stack.Screen name="SavedDecks" component={SavedDecksScreen} />
            <Stack.Screen name="Timeline" component={TimelineScreen} />
            <Stack.Screen name="Stats" component={StatsScreen} />
            <Stack.Screen name="SameDayAssets" component={SameDayAssetsScreen} />
            <Stack.Screen name="BurstComparison" component={BurstComparisonScreen} />
            <Stack.Screen name="ExclusionFilters" component={ExclusionFiltersScreen} />
            <Stack.Screen name="ExclusionAlbumPicker" component={ExclusionAlbumPickerScreen} />
          </>
        ) : (
          <Stack.Screen name="Permission" component={PermissionScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
