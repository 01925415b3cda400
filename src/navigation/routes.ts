import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate } from '../domain/dateRange';

/** The list that the full view pages through. */
export type ViewerSource =
  { type: 'cards' | 'pending' | 'favorites' } | { type: 'day'; date: IsoDate };

export type TabParamList = {
  Home: undefined;
  Review: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Permission: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  Swipe: { deckId: string };
  DeckBuilder: undefined;
  SavedDecks: undefined;
  Timeline: undefined;
  Stats: undefined;
  AssetViewer: { source: ViewerSource; assetId: string; shouldPlay?: boolean };
  SameDayAssets: { date: IsoDate };
  BurstComparison: { date: IsoDate; assetIds: string[] };
  ExclusionFilters: undefined;
  ExclusionAlbumPicker: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
