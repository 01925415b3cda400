import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { spacing } from '../../design/layout';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { AlbumListResult } from '../../store/albums/albumThunks';
import { openSystemSettings } from '../../store/library/permissionThunks';
import { refreshLibrary } from '../../store/library/refreshLibrary';

/** Says why no albums follow the categories, which stay usable. */
export function AlbumListNotice({ status }: Pick<AlbumListResult, 'status'>): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  switch (status) {
    case 'ready':
      return null;
    case 'none':
      return (
        <AppText variant="detail" color="textMuted" style={styles.emptyText}>
          {t('albums.noneText')}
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

const styles = StyleSheet.create({
  emptyText: { paddingHorizontal: spacing.extraLarge },
});
