import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DarkScreen } from '../../components/DarkScreen';
import { IconButton } from '../../components/IconButton';
import { PhotoScreenHeader } from '../../components/PhotoScreenHeader';
import { spacing } from '../../design/layout';
import type { Asset } from '../../domain/asset';
import { toIsoDate } from '../../domain/dateRange';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppSelector } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps, ViewerSource } from '../../navigation/routes';
import { selectPendingAssets } from '../../store/decisions/decisionSelectors';
import { selectNewestFavoriteAssets } from '../../store/favorites/favoriteSelectors';
import { selectDayAssets } from '../../store/library/daySelectors';
import { selectQueuedCards } from '../../store/swipeSession/swipeSessionSelectors';
import type { RootState } from '../../store/types';
import { AssetPager } from './AssetPager';
import { useViewerPage } from './useViewerPage';
import { VideoPlayback } from './VideoPlayback';
import { ViewerAction } from './ViewerAction';
import { ViewerDetails } from './ViewerDetails';

function selectSourceAssets(state: RootState, source: ViewerSource): readonly Asset[] {
  switch (source.type) {
    case 'cards':
      return selectQueuedCards(state);
    case 'pending':
      return selectPendingAssets(state);
    case 'favorites':
      return selectNewestFavoriteAssets(state);
    case 'day':
      return selectDayAssets(state, source.date);
  }
}

export function AssetViewerScreen({ route, navigation }: ScreenProps<'AssetViewer'>): ReactNode {
  const { source, assetId, shouldPlay } = route.params;
  const { t, formatter } = useLocalization();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const assets = useAppSelector((state) => selectSourceAssets(state, source));
  const { asset, index, showPage } = useViewerPage(assets, assetId);
  const [playingAssetId, setPlayingAssetId] = useState(shouldPlay ? assetId : null);

  // Playback ends when the user pages on or another screen covers this one.
  if (playingAssetId !== null && (playingAssetId !== asset?.id || !isFocused))
    setPlayingAssetId(null);

  useEffect(() => {
    if (assets.length === 0 && isFocused) navigation.goBack();
  }, [assets.length, isFocused, navigation]);

  if (!asset) return <DarkScreen>{null}</DarkScreen>;
  const { captureTime } = asset;

  return (
    <DarkScreen>
      <PhotoScreenHeader
        title={formatter.formatCaptureDate(captureTime)}
        position={joinDetails([
          captureTime !== null && formatter.formatTime(captureTime),
          // The card queue is one page of a deck, so its length would mislead.
          source.type !== 'cards' &&
            t('common.position', { position: index + 1, total: assets.length }),
        ])}
        trailing={
          captureTime !== null &&
          source.type !== 'day' && (
            <IconButton
              icon="calendar-outline"
              label={t('common.seeThisDay')}
              onPress={() => navigation.push('SameDayAssets', { date: toIsoDate(captureTime) })}
            />
          )
        }
      />
      {playingAssetId === asset.id ? (
        <VideoPlayback asset={asset} onClose={() => setPlayingAssetId(null)} />
      ) : (
        <AssetPager
          assets={assets}
          index={index}
          onIndexChange={showPage}
          onPlay={({ id }) => setPlayingAssetId(id)}
        />
      )}
      <View style={[styles.footer, { paddingBottom }]}>
        <ViewerDetails
          asset={asset}
          onPrevious={index > 0 ? () => showPage(index - 1) : undefined}
          onNext={index < assets.length - 1 ? () => showPage(index + 1) : undefined}
        />
        <ViewerAction source={source} asset={asset} />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.small, paddingHorizontal: spacing.medium, paddingTop: spacing.small },
});
