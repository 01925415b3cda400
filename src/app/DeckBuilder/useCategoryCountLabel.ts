import type { CategoryFilter } from '../../domain/deckFilter';
import { useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectMatchingAssets } from '../../store/decks/matchingAssetSelectors';

/** The size of a category as text, such as "16 photos". */
export function useCategoryCountLabel(filter: CategoryFilter): string {
  const { t } = useLocalization();
  const count = useAppSelector((state) => selectMatchingAssets(state, filter)?.length);
  if (count === undefined) return t('common.loading');
  return t(filter.category === 'video' ? 'common.videoCount' : 'common.photoCount', { count });
}
