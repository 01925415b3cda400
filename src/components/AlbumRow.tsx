import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AlbumFilter } from '../domain/deckFilter';
import { useAlbumContents } from '../hooks/useAlbum';
import { useAppSelector } from '../hooks/useStore';
import { useLocalization } from '../i18n/LocalizationProvider';
import { selectAlbumCover } from '../store/albums/albumSelectors';
import { Row } from './Row';
import { Thumbnail } from './Thumbnail';

export const ALBUM_COVER_SIZE = 52;

interface AlbumRowProps {
  album: AlbumFilter;
  actionLabel?: string;
  onPress: () => void;
}

/** Loads its album's cover and count when it appears, so a long list reads only what is seen. */
export function AlbumRow({ album, actionLabel, onPress }: AlbumRowProps): ReactNode {
  const { t } = useLocalization();
  const contents = useAlbumContents(album.albumId);
  const cover = useAppSelector((state) => selectAlbumCover(state, album.albumId));

  function getSubtitle(): string {
    if (!contents) return t('common.loading');
    if (contents.status !== 'ready') return t(`albums.${contents.status}`);
    return t('common.photoCount', { count: contents.assetIds.length });
  }

  return (
    <Row
      title={album.albumTitle}
      subtitle={getSubtitle()}
      actionLabel={actionLabel}
      leading={<Thumbnail asset={cover} placeholderIcon="albums-outline" style={styles.cover} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: ALBUM_COVER_SIZE, height: ALBUM_COVER_SIZE },
});
