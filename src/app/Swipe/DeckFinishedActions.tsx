import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { spacing } from '../../design/layout';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPendingCount } from '../../store/decisions/decisionSelectors';
import { skippedCardsRestored } from '../../store/swipeSession/swipeSessionSlice';

/** These buttons appear where the swipe buttons were, and one tap too many would press them. */
const ACTIVATION_DELAY_MS = 500;

interface DeckFinishedActionsProps {
  skippedCount: number;
  onOpenTab: (tab: 'Home' | 'Review') => void;
}

export function DeckFinishedActions({
  skippedCount,
  onOpenTab,
}: DeckFinishedActionsProps): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomPadding();
  const hasPending = Boolean(useAppSelector(selectPendingCount));
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const actions = [
    skippedCount > 0 && {
      label: t('finished.showSkipped', { total: skippedCount }),
      onPress: () => dispatch(skippedCardsRestored()),
    },
    hasPending && { label: t('finished.goToReview'), onPress: () => onOpenTab('Review') },
    { label: t('finished.backHome'), onPress: () => onOpenTab('Home') },
  ].filter((action) => action !== false) satisfies ButtonProps[];

  return (
    <View style={[styles.actions, !isActive && styles.inactive, { paddingBottom }]}>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.small, paddingHorizontal: spacing.screen },
  inactive: { pointerEvents: 'none' },
});
