import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { Asset } from '../../domain/asset';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ViewerSource } from '../../navigation/routes';
import { rescueAssets } from '../../store/decisions/decisionThunks';
import { unfavoriteAsset } from '../../store/favorites/favoriteThunks';

interface ViewerActionProps {
  source: ViewerSource;
  asset: Asset;
}

/** The action that takes the visible asset off its list, if the list has one. */
export function ViewerAction({ source, asset }: ViewerActionProps): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();

  if (source.type === 'pending') {
    return (
      <Button
        variant="keep"
        icon="checkmark"
        label={t('review.rescue')}
        onPress={() => dispatch(rescueAssets([asset.id]))}
      />
    );
  }
  if (source.type === 'favorites') {
    return (
      <Button
        variant="secondary"
        icon="star-outline"
        label={t('swipe.down')}
        onPress={() => dispatch(unfavoriteAsset(asset))}
      />
    );
  }
  return null;
}
