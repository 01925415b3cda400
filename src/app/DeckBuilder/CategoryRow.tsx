import type { ReactNode } from 'react';

import { CATEGORY_ICONS } from '../../components/filterIcons';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import type { CategoryFilter } from '../../domain/deckFilter';
import { useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectMatchingAssets } from '../../store/decks/matchingAssetSelectors';

interface CategoryRowProps {
  filter: CategoryFilter;
  actionLabel?: string;
  onPress: () => void;
}

export function CategoryRow({ filter, actionLabel, onPress }: CategoryRowProps): ReactNode {
  const { t } = useLocalization();
  const count = useAppSelector((state) => selectMatchingAssets(state, filter)?.length);
  const countKey = filter.category === 'video' ? 'common.videoCount' : 'common.photoCount';
  return (
    <Row
      leading={<IconTile icon={CATEGORY_ICONS[filter.category]} />}
      title={t(`category.${filter.category}`)}
      subtitle={count === undefined ? t('common.loading') : t(countKey, { count })}
      actionLabel={actionLabel}
      onPress={onPress}
    />
  );
}
