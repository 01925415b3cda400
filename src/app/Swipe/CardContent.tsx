import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { MediaError } from '../../components/MediaError';
import { PlayButton } from '../../components/PlayButton';
import type { Asset } from '../../domain/asset';
import { SWIPE_DIRECTIONS, type SwipeDirection } from '../../domain/swipe';
import type { ImageLoad } from '../../hooks/useImageLoadStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getAssetLabel, joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectDecisionAction } from '../../store/decisions/decisionSelectors';
import { selectIsFavorite } from '../../store/favorites/favoriteSelectors';
import { cardSkipped } from '../../store/swipeSession/swipeSessionSlice';
import { CardBadges, EARLIER_DECISION_KEYS } from './CardBadges';
import { CardImage } from './CardImage';
import type { CardPosition } from './useCardMotion';

const MAX_TAP_DISTANCE = 8;

interface CardContentProps {
  asset: Asset;
  position: CardPosition;
  imageLoad: ImageLoad;
  showsSize: boolean;
  onSwipe: (direction: SwipeDirection) => void;
}

/** The picture area of a card, with its badges and the buttons that lie on it. */
export function CardContent({
  asset,
  position,
  imageLoad,
  showsSize,
  onSwipe,
}: CardContentProps): ReactNode {
  const { t, formatter } = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, asset.id));
  const earlierAction = useAppSelector((state) =>
    position === 'swiped' ? null : selectDecisionAction(state, asset),
  );

  function openViewer(shouldPlay: boolean): void {
    navigation.navigate('AssetViewer', {
      source: { type: 'cards' },
      assetId: asset.id,
      shouldPlay,
    });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = SWIPE_DIRECTIONS.find((name) => name === nativeEvent.actionName);
    if (direction) onSwipe(direction);
    else openViewer(false);
  }

  const tapGesture = useTapGesture({
    enabled: position === 'top' && imageLoad.status !== 'failed',
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: () => openViewer(false),
  });

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          role="img"
          aria-label={joinLabels([
            getAssetLabel(asset, t, formatter),
            isFavorite && t('asset.favorite'),
            earlierAction && t(EARLIER_DECISION_KEYS[earlierAction]),
            showsSize && formatter.formatSizeEstimate(asset.estimatedBytes),
          ])}
          accessibilityActions={[
            { name: 'activate', label: t('swipe.fullView') },
            ...SWIPE_DIRECTIONS.map((name) => ({ name, label: t(`swipe.${name}`) })),
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.fill}
        >
          <CardImage asset={asset} imageLoad={imageLoad} />
        </View>
      </GestureDetector>
      {imageLoad.status === 'failed' ? (
        <MediaError
          message={t(`asset.${asset.mediaType}LoadFailed`)}
          actions={[
            { label: t('common.tryAgain'), onPress: imageLoad.retry },
            { label: t('swipe.skip'), onPress: () => dispatch(cardSkipped(asset)) },
          ]}
        />
      ) : (
        asset.mediaType === 'video' && <PlayButton onPress={() => openViewer(true)} />
      )}
      <CardBadges
        asset={asset}
        isFavorite={isFavorite}
        earlierAction={earlierAction}
        showsSize={showsSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
