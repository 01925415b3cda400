import type { ReactNode } from 'react';

import { Dialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import {
  selectHasUnreadableData,
  unreadableDataAcknowledged,
} from '../../store/persistence/persistenceSlice';

export function UnreadableDataDialog(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectHasUnreadableData)) return null;

  function closeDialog(): void {
    dispatch(unreadableDataAcknowledged());
  }

  return (
    <Dialog
      artwork={<IconTile icon="alert-circle" color="favorite" size={56} />}
      title={t('error.unreadableTitle')}
      message={t('error.unreadableText')}
      actions={[{ label: t('common.gotIt'), onPress: closeDialog }]}
      onClose={closeDialog}
    />
  );
}
