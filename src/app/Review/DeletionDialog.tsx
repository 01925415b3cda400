import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { Dialog, type DialogProps } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../design/layout';
import { useColors } from '../../design/theme';
import { useCapabilities } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { DeletionOptions } from '../../store/deletion/deletePendingAssets';
import {
  deletionResultClosed,
  selectDeletionResult,
  selectIsDeleting,
  type DeletionResult,
} from '../../store/deletion/deletionSlice';
import type { DeletionPlan } from '../../store/deletion/planDeletion';
import { SizeEstimate } from './SizeEstimate';

interface DeletionDialogProps {
  onDelete: (assetIds: readonly string[], options?: DeletionOptions) => void;
}

/**
 * Blocks the app from the tap until the result, so that nothing is rescued or opened meanwhile. Its
 * steps share one modal, because iOS cannot present a modal while another is closing.
 */
export function DeletionDialog({ onDelete }: DeletionDialogProps): ReactNode {
  const { t } = useLocalization();
  const { accent } = useColors();
  const { isDeletionPermanent } = useCapabilities();
  const dispatch = useAppDispatch();
  const isDeleting = useAppSelector(selectIsDeleting);
  const result = useAppSelector(selectDeletionResult);

  function closeDialog(): void {
    dispatch(deletionResultClosed());
  }

  function getWarningProps(plan: DeletionPlan): DialogProps {
    const { assetIds, unflaggedAssetIds, favoriteCount, keptBeforeCount } = plan;
    const sentences = [
      favoriteCount > 0 && t('review.flaggedFavorites', { count: favoriteCount }),
      keptBeforeCount > 0 && t('review.flaggedKept', { count: keptBeforeCount }),
    ];
    const leaveOutAction: ButtonProps = {
      label: t('review.leaveOut', { total: unflaggedAssetIds.length }),
      onPress: () => onDelete(unflaggedAssetIds),
    };
    return {
      artwork: <IconTile icon="star" color="favorite" size={56} />,
      title: t('review.flaggedTitle'),
      message: sentences.filter(Boolean).join(' '),
      actions: [
        ...(unflaggedAssetIds.length > 0 ? [leaveOutAction] : []),
        {
          label: t('review.deleteAnyway', { total: assetIds.length }),
          variant: 'destructive',
          onPress: () => onDelete(assetIds, { includesFlagged: true }),
        },
        { label: t('common.cancel'), variant: 'secondary', onPress: closeDialog },
      ],
      onClose: closeDialog,
    };
  }

  function getResultProps({ deleted, hasFailed }: DeletionResult): DialogProps {
    const hasDeleted = deleted.count > 0;
    const sentences = [
      hasDeleted &&
        t(isDeletionPermanent ? 'review.deletedPermanently' : 'review.deletedRecoverably'),
      hasFailed && hasDeleted && `${t('review.failedTitle')}.`,
      hasFailed && t('review.failedText'),
    ];
    return {
      artwork: hasFailed ? (
        <IconTile icon="alert-circle" color="letGo" size={56} />
      ) : (
        <IconTile icon="checkmark" color="keep" size={56} />
      ),
      title: hasDeleted
        ? t('review.deletedTitle', { count: deleted.count })
        : t('review.failedTitle'),
      children: (
        <View style={styles.summary}>
          {hasDeleted && <SizeEstimate bytes={deleted.estimatedBytes} />}
          <AppText variant="detail" color="textMuted" isCentered>
            {sentences.filter(Boolean).join(' ')}
          </AppText>
        </View>
      ),
      actions: [{ label: t('common.done'), onPress: closeDialog }],
      onClose: closeDialog,
    };
  }

  if (isDeleting) {
    return (
      <Dialog
        artwork={<ActivityIndicator aria-hidden size="large" color={accent} />}
        title={t('review.deleting')}
        actions={[]}
        onClose={() => undefined}
      />
    );
  }
  if (!result) return null;
  return (
    <Dialog
      {...(result.flaggedPlan ? getWarningProps(result.flaggedPlan) : getResultProps(result))}
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.small, marginTop: -spacing.small },
});
