import type { ReactNode } from 'react';

import { StatStrip } from '../../components/StatStrip';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPendingCount } from '../../store/decisions/decisionSelectors';
import { selectFavoriteCount } from '../../store/favorites/favoriteSelectors';
import { selectStats } from '../../store/stats/statsSlice';

export function HomeCounts(): ReactNode {
  const { t } = useLocalization();
  const { swipedTotal } = useFocusedSelector(selectStats);
  const pendingCount = useFocusedSelector(selectPendingCount);
  const favoriteCount = useFocusedSelector(selectFavoriteCount);
  return (
    <StatStrip
      stats={[
        { label: t('home.swiped'), value: swipedTotal, color: 'text' },
        { label: t('home.toLetGo'), value: pendingCount, color: 'letGo' },
        { label: t('home.favorites'), value: favoriteCount, color: 'favorite' },
      ]}
    />
  );
}
