import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ReadErrorState } from '../../components/ReadErrorState';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { AlbumError } from '../../store/albums/albumsSlice';
import { openSystemSettings } from '../../store/library/permissionThunks';

export function AlbumUnavailable({ error }: { error: AlbumError }): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  switch (error) {
    case 'failed':
      return <ReadErrorState />;
    case 'missing':
      return (
        <EmptyState
          icon="albums"
          title={t('albums.missing')}
          message={t('albums.missingText')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      );
    case 'restricted':
      return (
        <EmptyState
          icon="lock-closed"
          title={t('albums.restricted')}
          message={t('albums.restrictedText')}
          action={{
            label: t('permission.openSettings'),
            onPress: () => dispatch(openSystemSettings()),
          }}
        />
      );
  }
}
