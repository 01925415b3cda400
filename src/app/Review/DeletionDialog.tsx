import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { Dialog, type DialogProps } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../design/layout';
import { useColors } from '../../design/theme';
import { useCapabilities } from '../../hooks/useServices';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { DeletionResult } from '../../store/deletion/deletePendingAssets';
import type { DeletionPlan } from '../../store/deletion/planDeletion';
import { SizeEstimate } from './SizeEstimate';
import type { Deletion } from './useDeletion';

/**
 * Blocks the app from the tap until the result, so that nothing is rescued or opened meanwhile. Its
 * steps share one modal, because iOS cannot present a modal while another is closing.
 */
export function DeletionDialog({ progress, deleteAssets, closeDialog }: Deletion): ReactNode {
  const { t } = useLocalization();
  const { accent } = useColors();
  const { isDeletionPermanent } = useCapabilities();

  function getWarningProps(plan: DeletionPlan): DialogProps {
    const { assetIds, unflaggedAssetIds, favoriteCount, keptBeforeCount } = plan;
    const sentences = [
      favoriteCount > 0 && t('review.flaggedFavorites', { count: favoriteCount }),
      keptBeforeCount > 0 && t('review.flaggedKept', { count: keptBeforeCount }),
    ];
    const leaveOutAction: ButtonProps = {
      label: t('review.leaveOut', { total: unflaggedAssetIds.length }),
      onPress: () => deleteAssets(unflaggedAssetIds),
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
          onPress: () => deleteAssets(assetIds, { includesFlagged: true }),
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

  if (progress === null) return null;
  if (progress === 'running') {
    return (
      <Dialog
        artwork={<ActivityIndicator aria-hidden size="large" color={accent} />}
        title={t('review.deleting')}
        actions={[]}
        onClose={() => undefined}
      />
    );
  }
  return (
    <Dialog
      {...(progress.flaggedPlan ? getWarningProps(progress.flaggedPlan) : getResultProps(progress))}
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.small, marginTop: -spacing.small },
});
