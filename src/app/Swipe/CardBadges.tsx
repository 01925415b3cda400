import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DECISION_ICONS } from '../../components/decisionIcons';
import { PhotoBadge } from '../../components/PhotoBadge';
import { spacing } from '../../design/layout';
import type { Asset } from '../../domain/asset';
import type { DecisionAction } from '../../domain/decision';
import { formatDuration } from '../../i18n/Formatter';
import { useLocalization } from '../../i18n/LocalizationProvider';

export const EARLIER_DECISION_KEYS = { keep: 'asset.keptBefore', letGo: 'asset.toLetGo' } as const;

interface CardBadgesProps {
  asset: Asset;
  isFavorite: boolean;
  earlierAction: DecisionAction | null;
  showsSize: boolean;
}

/** Hidden from screen readers, because the card's label says the same. */
export function CardBadges({
  asset,
  isFavorite,
  earlierAction,
  showsSize,
}: CardBadgesProps): ReactNode {
  const { t, formatter } = useLocalization();
  return (
    <View aria-hidden style={styles.badges}>
      <View style={styles.details}>
        {earlierAction && (
          <PhotoBadge
            isLarge
            icon={DECISION_ICONS[earlierAction]}
            iconColor={earlierAction}
            text={t(EARLIER_DECISION_KEYS[earlierAction])}
            textVariant="detailStrong"
          />
        )}
        {asset.mediaType === 'video' && (
          <PhotoBadge isLarge icon="videocam" text={formatDuration(asset.durationMs)} />
        )}
        {showsSize && (
          <PhotoBadge isLarge text={formatter.formatSizeEstimate(asset.estimatedBytes)} />
        )}
      </View>
      {isFavorite && <PhotoBadge isLarge icon="star" iconColor="favorite" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    top: 14,
    left: 14,
    right: 14,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
    pointerEvents: 'none',
  },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
