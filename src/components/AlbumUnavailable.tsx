import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAlbumRecoveryActions } from '../hooks/useAlbumRecoveryActions';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { AlbumError } from '../store/albums/albumsSlice';
import { EmptyState } from './EmptyState';

/** Fills a screen that needs an album. `none` means that the device has no albums. */
export function AlbumUnavailable({ reason }: { reason: AlbumError | 'none' }): ReactNode {
  const { t } = useLocalization();
  const recoveryActions = useAlbumRecoveryActions();
  const navigation = useNavigation();

  switch (reason) {
    case 'failed':
      return (
        <EmptyState
          icon="alert"
          iconColor="letGo"
          title={t('albums.failed')}
          message={t('library.readFailedText')}
          action={recoveryActions.failed}
        />
      );
    case 'missing':
    case 'none':
      return (
        <EmptyState
          icon="albums"
          title={t(`albums.${reason}`)}
          message={t(`albums.${reason}Text`)}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      );
    case 'restricted':
      return (
        <EmptyState
          icon="lock-closed"
          title={t('albums.restricted')}
          message={t('albums.restrictedText')}
          action={recoveryActions.restricted}
        />
      );
  }
}
