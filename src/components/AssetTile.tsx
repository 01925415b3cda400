import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import type { Asset } from '../domain/asset';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { formatDuration } from '../i18n/Formatter';
import { getAssetLabel, joinLabels } from '../i18n/labels';
import { useLocalization } from '../i18n/LocalizationProvider';
import { selectDecisionAction } from '../store/decisions/decisionSelectors';
import { selectIsFavorite } from '../store/favorites/favoriteSelectors';
import { DECISION_ICONS } from './decisionIcons';
import { PhotoBadge } from './PhotoBadge';
import { SelectionOverlay } from './SelectionOverlay';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

const DECISION_LABEL_KEYS = { keep: 'asset.kept', letGo: 'asset.toLetGo' } as const;

interface AssetTileProps {
  asset: Asset;
  onPress: (asset: Asset) => void;
  onLongPress?: (asset: Asset) => void;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  showsDecision?: boolean;
  showsFavorite?: boolean;
  /** Shows the whole photo in a frame of this shape, instead of a square crop. */
  frameAspectRatio?: number;
}

export function AssetTile({
  asset,
  onPress,
  onLongPress,
  isSelected,
  showsDecision = false,
  showsFavorite = true,
  frameAspectRatio,
}: AssetTileProps): ReactNode {
  const { t, formatter } = useLocalization();
  const isFavorite = useFocusedSelector(
    (state) => showsFavorite && selectIsFavorite(state, asset.id),
  );
  const action = useFocusedSelector((state) =>
    showsDecision ? selectDecisionAction(state, asset) : null,
  );

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={joinLabels([
        getAssetLabel(asset, t, formatter),
        isFavorite && t('asset.favorite'),
        action && t(DECISION_LABEL_KEYS[action]),
      ])}
      onPress={() => onPress(asset)}
      onLongPress={onLongPress && (() => onLongPress(asset))}
      style={{ aspectRatio: frameAspectRatio ?? 1 }}
    >
      <Thumbnail
        asset={asset}
        contentFit={frameAspectRatio ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badges}>
        {action && <PhotoBadge icon={DECISION_ICONS[action]} iconColor={action} />}
        {isFavorite && <PhotoBadge icon="star" iconColor="favorite" />}
        {asset.mediaType === 'video' && (
          <PhotoBadge icon="play" text={formatDuration(asset.durationMs)} />
        )}
      </View>
      {isSelected !== undefined && <SelectionOverlay isSelected={isSelected} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.tiny,
  },
});
