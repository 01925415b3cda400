import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { LibraryBanners } from '../../components/LibraryBanners';
import { OptionTile } from '../../components/OptionTile';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TileGrid } from '../../components/TileGrid';
import { spacing } from '../../design/layout';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectAssetCount, selectHasFirstReadFailed } from '../../store/library/librarySelectors';
import { AnniversarySection } from './AnniversarySection';
import { EmptyLibrary } from './EmptyLibrary';
import { HomeCounts } from './HomeCounts';
import { RecentDecksSection } from './RecentDecksSection';
import { ShuffleCard } from './ShuffleCard';
import { StorageSection } from './StorageSection';

export function HomeScreen(): ReactNode {
  const { t, formatter } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const isLibraryEmpty = useAppSelector((state) => selectAssetCount(state) === 0);
  const hasFirstReadFailed = useAppSelector(selectHasFirstReadFailed);

  function renderBody(): ReactNode {
    if (hasFirstReadFailed) return <ReadErrorState />;
    if (isLibraryEmpty) {
      return (
        <>
          <LibraryBanners />
          <View style={styles.sections}>
            <HomeCounts />
          </View>
          <EmptyLibrary />
        </>
      );
    }
    return (
      <>
        <LibraryBanners />
        <View style={styles.sections}>
          <ShuffleCard />
          <HomeCounts />
          <TileGrid>
            <OptionTile
              icon="options"
              title={t('builder.title')}
              subtitle={t('home.customDeckHint')}
              onPress={() => navigation.navigate('DeckBuilder')}
            />
            <OptionTile
              icon="grid"
              title={t('timeline.title')}
              subtitle={t('home.timelineHint')}
              onPress={() => navigation.navigate('Timeline')}
            />
          </TileGrid>
          <AnniversarySection today={today} />
          <RecentDecksSection />
          <StorageSection />
        </View>
      </>
    );
  }

  return (
    <Screen>
      {/* The rename dialog is a descendant, and its buttons must work with the keyboard open. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ScreenHeader
          overline={formatter.formatDate(today, 'weekday')}
          title={t('home.title')}
          trailing={
            <IconButton
              icon="stats-chart"
              label={t('stats.title')}
              onPress={() => navigation.navigate('Stats')}
            />
          }
        />
        {renderBody()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.screen },
  sections: { gap: spacing.medium, paddingHorizontal: spacing.screen },
});
