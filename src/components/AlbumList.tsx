import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import type { AlbumFilter } from '../domain/deckFilter';
import type { AlbumListResult } from '../store/albums/albumThunks';
import { ALBUM_COVER_SIZE, AlbumRow } from './AlbumRow';
import { RowSkeleton } from './RowSkeleton';

const SKELETON_ROW_COUNT = 3;

interface AlbumListProps {
  /** Null while loading. */
  result: AlbumListResult | null;
  header?: ReactElement;
  bottomPadding: number;
  onSelect: (album: AlbumFilter) => void;
}

function AlbumListSkeleton(): ReactNode {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <View key={index} aria-hidden={index > 0} style={styles.skeletonRow}>
      <RowSkeleton thumbnailSize={ALBUM_COVER_SIZE} />
    </View>
  ));
}

export function AlbumList({ result, header, bottomPadding, onSelect }: AlbumListProps): ReactNode {
  const filters = (result?.status === 'ready' ? result.albums : []).map(
    ({ id, title }): AlbumFilter => ({ type: 'album', albumId: id, albumTitle: title }),
  );

  return (
    <FlashList
      data={filters}
      keyExtractor={(album) => album.albumId}
      renderItem={({ item: album }) => (
        <View style={styles.row}>
          <AlbumRow album={album} onPress={() => onSelect(album)} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={result ? null : AlbumListSkeleton}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.small },
  skeletonRow: { paddingHorizontal: spacing.screen, paddingVertical: spacing.small },
});
