import { useState, type ReactNode } from 'react';

import { Dialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { historyReset } from '../../store/actions';
import { noticeShown } from '../../store/notices/noticeSlice';

export function ResetHistoryRow(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function resetHistory(): void {
    closeDialog();
    dispatch(historyReset());
    dispatch(noticeShown({ type: 'historyReset' }));
  }

  return (
    <>
      <Row
        leading={<IconTile icon="refresh" color="letGo" />}
        title={t('settings.reset')}
        titleColor="letGo"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          artwork={<IconTile icon="refresh" color="letGo" size={56} />}
          title={t('settings.resetTitle')}
          message={t('settings.resetText')}
          actions={[
            { label: t('settings.resetConfirm'), variant: 'destructive', onPress: resetHistory },
            { label: t('common.cancel'), variant: 'secondary', onPress: closeDialog },
          ]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
