import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PhotoScreenHeader } from '../../components/PhotoScreenHeader';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import { getDeckTotal, type Deck } from '../../domain/deck';
import { useAppSelector } from '../../hooks/useStore';
import { getDeckName } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPendingCount } from '../../store/decisions/decisionSelectors';
import { selectRemainingCount } from '../../store/decks/deckSelectors';

interface SwipeHeaderProps {
  deck: Deck;
  onOpenReview: () => void;
}

export function SwipeHeader({ deck, onOpenReview }: SwipeHeaderProps): ReactNode {
  const styles = useStyles();
  const { t, formatter } = useLocalization();
  const remainingCount = useAppSelector((state) => selectRemainingCount(state, deck));
  const pendingCount = useAppSelector(selectPendingCount) ?? 0;
  const total = getDeckTotal(deck, remainingCount ?? 0);

  return (
    <PhotoScreenHeader
      title={getDeckName(deck, t, formatter)}
      position={
        remainingCount === null
          ? null
          : t('common.position', { position: Math.min(deck.cursor + 1, total), total })
      }
      trailing={
        pendingCount > 0 && (
          <Touchable
            aria-label={t('tabs.reviewWithCount', { total: pendingCount })}
            onPress={onOpenReview}
            style={styles.reviewButton}
          >
            <Icon name="trash" color="letGo" size={16} />
            <AppText variant="detailStrong" color="letGo" isConstrained>
              {formatter.formatNumber(pendingCount)}
            </AppText>
          </Touchable>
        )
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  reviewButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.medium,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
