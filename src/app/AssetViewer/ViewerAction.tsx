import { useRef, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { Asset } from '../../domain/asset';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ViewerSource } from '../../navigation/routes';
import { rescueAssets } from '../../store/decisions/decisionThunks';
import { unfavoriteAsset } from '../../store/favorites/favoriteThunks';
import type { AppThunk } from '../../store/types';

/** The next asset moves under the same button, where a double tap would act on it unseen. */
const DOUBLE_TAP_WINDOW_MS = 400;

interface ViewerActionProps {
  source: ViewerSource;
  asset: Asset;
}

/** The action that takes the visible asset off its list, if the list has one. */
export function ViewerAction({ source, asset }: ViewerActionProps): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const lastPressTime = useRef(-Infinity);

  function handlePress(action: AppThunk): void {
    const now = performance.now();
    if (now - lastPressTime.current < DOUBLE_TAP_WINDOW_MS) return;
    lastPressTime.current = now;
    dispatch(action);
  }

  if (source.type === 'pending') {
    return (
      <Button
        variant="keep"
        icon="checkmark"
        label={t('review.rescue')}
        onPress={() => handlePress(rescueAssets([asset.id]))}
      />
    );
  }
  if (source.type === 'favorites') {
    return (
      <Button
        variant="secondary"
        icon="star-outline"
        label={t('swipe.down')}
        onPress={() => handlePress(unfavoriteAsset(asset))}
      />
    );
  }
  return null;
}
