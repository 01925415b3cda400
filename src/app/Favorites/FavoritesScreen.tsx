import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { AssetGrid } from '../../components/AssetGrid';
import { AssetTile } from '../../components/AssetTile';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IndexPlaceholder } from '../../components/IndexPlaceholder';
import { LibraryBanners } from '../../components/LibraryBanners';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Asset } from '../../domain/asset';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenDeck } from '../../hooks/useOpenDeck';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import {
  selectNewestFavoriteAssets,
  selectUnsyncedFavoriteCount,
} from '../../store/favorites/favoriteSelectors';
import { allFavoriteWritesRequeued } from '../../store/favorites/favoritesSlice';
import { selectIndex } from '../../store/library/librarySelectors';

function FavoritesBanners(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const unsyncedCount = useFocusedSelector(selectUnsyncedFavoriteCount);
  return (
    <>
      <LibraryBanners />
      {unsyncedCount > 0 && (
        <Banner
          icon="sync"
          iconColor="favorite"
          title={t('favorites.unsynced', { count: unsyncedCount })}
          actionLabel={t('favorites.sync')}
          onPress={() => dispatch(allFavoriteWritesRequeued())}
        />
      )}
    </>
  );
}

export function FavoritesScreen(): ReactNode {
  const { t, formatter } = useLocalization();
  const navigation = useNavigation();
  const { openShuffle } = useOpenDeck();
  const isIndexLoaded = useAppSelector(selectIndex) !== null;
  const assets = useFocusedSelector(selectNewestFavoriteAssets);

  function openViewer(asset: Asset): void {
    navigation.navigate('AssetViewer', { source: { type: 'favorites' }, assetId: asset.id });
  }

  function renderBody(): ReactNode {
    if (!isIndexLoaded) return <IndexPlaceholder />;
    if (assets.length === 0) {
      return (
        <>
          <FavoritesBanners />
          <EmptyState
            icon="star"
            iconColor="favorite"
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyText')}
            action={{ label: t('review.startSwiping'), onPress: openShuffle }}
          />
        </>
      );
    }
    return (
      <AssetGrid
        sections={[{ assets }]}
        header={<FavoritesBanners />}
        renderAsset={(asset) => (
          <AssetTile asset={asset} showsFavorite={false} onPress={openViewer} />
        )}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.favorites')}
        trailing={
          assets.length > 0 && (
            <AppText variant="monoBody" color="textMuted" isConstrained>
              {formatter.formatNumber(assets.length)}
            </AppText>
          )
        }
      />
      {renderBody()}
    </Screen>
  );
}
