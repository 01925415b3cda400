import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../design/layout';
import { useCapabilities } from '../../hooks/useServices';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { DeletionResult } from '../../store/deletion/deletePendingAssets';
import type { DeletionPlan } from '../../store/deletion/planDeletion';
import { SizeEstimate } from './SizeEstimate';
import type { Deletion } from './useDeletion';

function WarningDialog({ plan, deletion }: { plan: DeletionPlan; deletion: Deletion }): ReactNode {
  const { t } = useLocalization();
  const { assetIds, unflaggedAssetIds, favoriteCount, keptBeforeCount } = plan;
  const sentences = [
    favoriteCount > 0 && t('review.flaggedFavorites', { count: favoriteCount }),
    keptBeforeCount > 0 && t('review.flaggedKept', { count: keptBeforeCount }),
  ];
  const leaveOutAction: ButtonProps = {
    label: t('review.leaveOut', { total: unflaggedAssetIds.length }),
    onPress: () => deletion.confirm(unflaggedAssetIds),
  };

  return (
    <Dialog
      artwork={<IconTile icon="star" color="favorite" size={56} />}
      title={t('review.flaggedTitle')}
      message={sentences.filter(Boolean).join(' ')}
      onClose={deletion.dismiss}
      actions={[
        ...(unflaggedAssetIds.length > 0 ? [leaveOutAction] : []),
        {
          label: t('review.deleteAnyway', { total: assetIds.length }),
          variant: 'destructive',
          onPress: () => deletion.confirm(assetIds),
        },
        { label: t('common.cancel'), variant: 'secondary', onPress: deletion.dismiss },
      ]}
    />
  );
}

function ResultDialog({
  result,
  onClose,
}: {
  result: DeletionResult;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const { isDeletionPermanent } = useCapabilities();
  const { deleted, hasFailed } = result;
  const hasDeleted = deleted.count > 0;
  const sentences = [
    hasDeleted &&
      t(isDeletionPermanent ? 'review.deletedPermanently' : 'review.deletedRecoverably'),
    hasFailed && hasDeleted && `${t('review.failedTitle')}.`,
    hasFailed && t('review.failedText'),
  ];

  return (
    <Dialog
      artwork={
        <IconTile
          icon={hasFailed ? 'alert-circle' : 'checkmark'}
          color={hasFailed ? 'letGo' : 'keep'}
          size={56}
        />
      }
      title={
        hasDeleted ? t('review.deletedTitle', { count: deleted.count }) : t('review.failedTitle')
      }
      actions={[{ label: t('common.done'), onPress: onClose }]}
      onClose={onClose}
    >
      <View style={styles.summary}>
        {hasDeleted && <SizeEstimate bytes={deleted.estimatedBytes} />}
        <AppText variant="detail" color="textMuted" isCentered>
          {sentences.filter(Boolean).join(' ')}
        </AppText>
      </View>
    </Dialog>
  );
}

export function DeletionDialog({ deletion }: { deletion: Deletion }): ReactNode {
  const { step } = deletion;
  if (!step) return null;
  if (step.type === 'warning') return <WarningDialog plan={step.plan} deletion={deletion} />;
  return <ResultDialog result={step.result} onClose={deletion.dismiss} />;
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.small, marginTop: -spacing.small },
});
