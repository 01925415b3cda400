import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumList } from '../../components/AlbumList';
import { LabeledSection } from '../../components/LabeledSection';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../design/layout';
import type { AlbumFilter, Category, CategoryFilter } from '../../domain/deckFilter';
import { useCapabilities } from '../../hooks/useServices';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CategoryRow } from './CategoryRow';

const CATEGORIES: readonly Category[] = [
  'screenshot',
  'video',
  'favorite',
  'panorama',
  'livePhoto',
];

interface CollectionPickerProps {
  /** Scrolls away with the list. */
  header: ReactNode;
  onSelect: (collection: AlbumFilter | CategoryFilter) => void;
}

/** The categories, then the device's albums. */
export function CollectionPicker({ header, onSelect }: CollectionPickerProps): ReactNode {
  const { t } = useLocalization();
  const { reportsLivePhotos } = useCapabilities();
  const filters = CATEGORIES.filter(
    (category) => category !== 'livePhoto' || reportsLivePhotos,
  ).map((category): CategoryFilter => ({ type: 'category', category }));

  return (
    <AlbumList
      onSelect={onSelect}
      bottomPadding={spacing.medium}
      header={
        <View style={styles.header}>
          {header}
          <LabeledSection label={t('builder.categories')}>
            <RowGroup>
              {filters.map((filter) => (
                <CategoryRow
                  key={filter.category}
                  filter={filter}
                  onPress={() => onSelect(filter)}
                />
              ))}
            </RowGroup>
          </LabeledSection>
          <LabeledSection label={t('albums.title')} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.screen, paddingHorizontal: spacing.screen, paddingBottom: spacing.small },
});
