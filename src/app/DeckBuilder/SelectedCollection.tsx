import type { ReactNode } from 'react';

import { AlbumRow } from '../../components/AlbumRow';
import { RowGroup } from '../../components/RowGroup';
import type { AlbumFilter, CategoryFilter } from '../../domain/deckFilter';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CategoryRow } from './CategoryRow';

interface SelectedCollectionProps {
  collection: AlbumFilter | CategoryFilter;
  onClear: () => void;
}

/** Replaces the list after a pick, so that the fields below are not hundreds of albums away. */
export function SelectedCollection({ collection, onClear }: SelectedCollectionProps): ReactNode {
  const { t } = useLocalization();
  return (
    <RowGroup>
      {collection.type === 'album' ? (
        <AlbumRow album={collection} actionLabel={t('builder.change')} onPress={onClear} />
      ) : (
        <CategoryRow filter={collection} actionLabel={t('builder.change')} onPress={onClear} />
      )}
    </RowGroup>
  );
}
