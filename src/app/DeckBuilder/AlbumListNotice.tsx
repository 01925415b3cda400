import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { spacing } from '../../design/layout';
import { useAlbumRecoveryActions } from '../../hooks/useAlbumRecoveryActions';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { AlbumListResult } from '../../store/albums/albumThunks';

/** Says why no albums follow the categories, which stay usable. */
export function AlbumListNotice({ status }: Pick<AlbumListResult, 'status'>): ReactNode {
  const { t } = useLocalization();
  const recoveryActions = useAlbumRecoveryActions();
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
    case 'failed':
      return (
        <Banner
          icon={status === 'failed' ? 'alert-circle' : 'lock-closed'}
          iconColor={status === 'failed' ? 'letGo' : 'accent'}
          title={t(`albums.${status}`)}
          actionLabel={recoveryActions[status].label}
          onPress={recoveryActions[status].onPress}
        />
      );
  }
}

const styles = StyleSheet.create({
  emptyText: { paddingHorizontal: spacing.extraLarge },
});
