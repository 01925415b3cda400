import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionList, type ListAction } from '../../components/ActionList';
import { Dialog } from '../../components/Dialog';
import type { IconName } from '../../components/Icon';
import type { Asset } from '../../domain/asset';
import { toIsoDate } from '../../domain/dateRange';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { cardSkipped } from '../../store/swipeSession/swipeSessionSlice';

interface CardMenuProps {
  asset: Asset;
  onClose: () => void;
}

export function CardMenu({ asset, onClose }: CardMenuProps): ReactNode {
  const { t, formatter } = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { captureTime } = asset;

  function createAction(label: string, icon: IconName, run: () => void): ListAction {
    const onPress = (): void => {
      onClose();
      run();
    };
    return { label, icon, onPress };
  }

  const sameDayActions =
    captureTime === null
      ? []
      : [
          createAction(t('common.seeThisDay'), 'calendar', () =>
            navigation.navigate('SameDayAssets', { date: toIsoDate(captureTime) }),
          ),
        ];

  return (
    <Dialog
      title={formatter.formatCaptureDate(captureTime)}
      onClose={onClose}
      actions={[{ label: t('common.cancel'), variant: 'secondary', onPress: onClose }]}
    >
      <ActionList
        actions={[
          createAction(t('swipe.skip'), 'play-skip-forward', () => dispatch(cardSkipped(asset))),
          ...sameDayActions,
          createAction(t('swipe.fullView'), 'expand', () =>
            navigation.navigate('AssetViewer', { source: { type: 'cards' }, assetId: asset.id }),
          ),
        ]}
      />
    </Dialog>
  );
}
