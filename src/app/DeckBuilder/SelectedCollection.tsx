import type { ReactNode } from 'react';

import { AlbumRow } from '../../components/AlbumRow';
import { CATEGORY_ICONS } from '../../components/filterIcons';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { AlbumFilter, CategoryFilter } from '../../domain/deckFilter';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useCategoryCountLabel } from './useCategoryCountLabel';

interface SelectedCollectionProps<Collection = AlbumFilter | CategoryFilter> {
  collection: Collection;
  onClear: () => void;
}

function CategoryRow({ collection, onClear }: SelectedCollectionProps<CategoryFilter>): ReactNode {
  const { t } = useLocalization();
  return (
    <Row
      leading={<IconTile icon={CATEGORY_ICONS[collection.category]} />}
      title={t(`category.${collection.category}`)}
      subtitle={useCategoryCountLabel(collection)}
      actionLabel={t('builder.change')}
      onPress={onClear}
    />
  );
}

/** Replaces the list after a pick, so that the fields below are not hundreds of albums away. */
export function SelectedCollection({ collection, onClear }: SelectedCollectionProps): ReactNode {
  const { t } = useLocalization();
  return (
    <RowGroup>
      {collection.type === 'album' ? (
        <AlbumRow album={collection} actionLabel={t('builder.change')} onPress={onClear} />
      ) : (
        <CategoryRow collection={collection} onClear={onClear} />
      )}
    </RowGroup>
  );
}
