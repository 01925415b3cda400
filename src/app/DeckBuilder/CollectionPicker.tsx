import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumList } from '../../components/AlbumList';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { LabeledSection } from '../../components/LabeledSection';
import { LibraryBanners } from '../../components/LibraryBanners';
import { radius, spacing } from '../../design/layout';
import type { AlbumFilter, Category, CategoryFilter } from '../../domain/deckFilter';
import { useAlbumList } from '../../hooks/useAlbumList';
import { useCapabilities } from '../../hooks/useServices';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { AlbumListNotice } from './AlbumListNotice';
import { Chip } from './Chip';
import { useCategoryCountLabel } from './useCategoryCountLabel';

const CATEGORIES: readonly Category[] = [
  'screenshot',
  'video',
  'favorite',
  'panorama',
  'livePhoto',
];

function CategoryChip({
  filter,
  onPress,
}: {
  filter: CategoryFilter;
  onPress: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const label = t(`category.${filter.category}`);
  const countLabel = useCategoryCountLabel(filter);
  return (
    <Chip
      label={label}
      detail={countLabel}
      accessibilityLabel={joinLabels([label, countLabel])}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

interface CollectionPickerProps {
  /** Scrolls away with the list. */
  header: ReactNode;
  onSelect: (collection: AlbumFilter | CategoryFilter) => void;
}

/** The categories, then the device's albums. */
export function CollectionPicker({ header, onSelect }: CollectionPickerProps): ReactNode {
  const { t } = useLocalization();
  const { reportsLivePhotos } = useCapabilities();
  const albumList = useAlbumList();
  const filters = CATEGORIES.filter(
    (category) => category !== 'livePhoto' || reportsLivePhotos,
  ).map((category): CategoryFilter => ({ type: 'category', category }));

  return (
    <AlbumList
      result={albumList}
      onSelect={onSelect}
      bottomPadding={spacing.medium}
      header={
        <>
          <LibraryBanners />
          <View style={styles.header}>
            {header}
            <LabeledSection label={t('builder.categories')}>
              <HorizontalScroller>
                {filters.map((filter) => (
                  <CategoryChip
                    key={filter.category}
                    filter={filter}
                    onPress={() => onSelect(filter)}
                  />
                ))}
              </HorizontalScroller>
            </LabeledSection>
            <LabeledSection label={t('albums.title')} />
          </View>
          {albumList && <AlbumListNotice status={albumList.status} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: 96, borderRadius: radius.control },
  header: { gap: spacing.large, paddingHorizontal: spacing.screen, paddingBottom: spacing.small },
});
