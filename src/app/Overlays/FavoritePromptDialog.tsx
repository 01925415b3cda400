import type { ReactNode } from 'react';

import { useCapabilities } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectNeedsFavoritePromptNotice } from '../../store/favorites/favoriteSelectors';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { Dialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';

/** Explains the system's favourite prompt once. The first write waits until this is closed. */
export function FavoritePromptDialog(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const capabilities = useCapabilities();
  const isVisible = useAppSelector((state) => selectNeedsFavoritePromptNotice(state, capabilities));
  if (!isVisible) return null;

  function closeDialog(): void {
    dispatch(settingsChanged({ hasSeenFavoritePromptNotice: true }));
  }

  return (
    <Dialog
      artwork={<IconTile icon="star" color="favorite" size={56} />}
      title={t('favorites.promptTitle')}
      message={t('favorites.promptText')}
      actions={[{ label: t('common.gotIt'), onPress: closeDialog }]}
      onClose={closeDialog}
    />
  );
}
