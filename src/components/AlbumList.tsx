import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../design/layout';
import type { AlbumFilter } from '../domain/deckFilter';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useLocalization } from '../i18n/LocalizationProvider';
import { selectAlbumRevision } from '../store/albums/albumSelectors';
import { listAlbums, type AlbumListResult } from '../store/albums/albumThunks';
import { openSystemSettings } from '../store/library/permissionThunks';
import { refreshLibrary } from '../store/library/refreshLibrary';
import { AlbumRow } from './AlbumRow';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Skeleton } from './Skeleton';

interface AlbumListProps {
  header?: ReactElement;
  bottomPadding?: number;
  onSelect: (album: AlbumFilter) => void;
}

/** Null until the first listing. Each library read lists the albums again. */
function useAlbumList(): AlbumListResult | null {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(selectAlbumRevision);
  const [result, setResult] = useState<AlbumListResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(listAlbums()).then((newResult) => isCurrent && setResult(newResult));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, revision]);

  return result;
}

function AlbumListPlaceholder({ status }: { status?: AlbumListResult['status'] }): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  switch (status) {
    case undefined:
      return <Skeleton style={styles.skeleton} />;
    case 'ready':
      return (
        <AppText variant="detail" color="textMuted" style={styles.emptyText}>
          {t('albums.none')}
        </AppText>
      );
    case 'restricted':
      return (
        <Banner
          icon="lock-closed"
          title={t('albums.restricted')}
          actionLabel={t('permission.openSettings')}
          onPress={() => dispatch(openSystemSettings())}
        />
      );
    case 'failed':
      return (
        <Banner
          icon="alert-circle"
          iconColor="letGo"
          title={t('albums.failed')}
          actionLabel={t('common.tryAgain')}
          onPress={() => dispatch(refreshLibrary())}
        />
      );
  }
}

export function AlbumList({ header, bottomPadding, onSelect }: AlbumListProps): ReactNode {
  const result = useAlbumList();
  const albums = (result?.status === 'ready' ? result.albums : []).map(
    ({ id, title }): AlbumFilter => ({ type: 'album', albumId: id, albumTitle: title }),
  );

  return (
    <FlashList
      data={albums}
      keyExtractor={(album) => album.albumId}
      renderItem={({ item: album }) => (
        <View style={styles.row}>
          <AlbumRow album={album} onPress={() => onSelect(album)} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<AlbumListPlaceholder status={result?.status} />}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.small },
  skeleton: { height: 136, marginHorizontal: spacing.screen, borderRadius: radius.card },
  emptyText: { paddingHorizontal: spacing.extraLarge },
});
