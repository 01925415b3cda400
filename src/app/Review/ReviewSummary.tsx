import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useCapabilities } from '../../hooks/useServices';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPendingSummary } from '../../store/decisions/decisionSelectors';
import { SizeEstimate } from './SizeEstimate';

interface ReviewSummaryProps {
  isSelecting: boolean;
  onDeleteAll: () => void;
}

export function ReviewSummary({ isSelecting, onDeleteAll }: ReviewSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { isDeletionPermanent } = useCapabilities();
  const isNarrow = useIsNarrow();
  const { photoCount, videoCount, estimatedBytes } = useFocusedSelector(selectPendingSummary);

  return (
    <View style={styles.card}>
      <View style={styles.totals}>
        <View style={styles.figures}>
          <SizeEstimate bytes={estimatedBytes} />
          <AppText variant="caption" color="textMuted">
            {joinLabels([
              photoCount > 0 && t('common.photoCount', { count: photoCount }),
              videoCount > 0 && t('common.videoCount', { count: videoCount }),
            ])}
          </AppText>
        </View>
        <Button
          variant="destructive"
          isCompact
          icon={isNarrow ? undefined : 'trash'}
          label={t('review.deleteAll')}
          disabled={isSelecting}
          onPress={onDeleteAll}
          style={styles.deleteButton}
        />
      </View>
      <View style={styles.divider} />
      <AppText variant="caption" color="textMuted">
        {t(isDeletionPermanent ? 'review.permanentNote' : 'review.recoverableNote')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.medium,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.tiny,
    padding: spacing.large,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  // Takes nearly all spare width, so that the button stretches only on a line of its own.
  figures: { flexGrow: 1000, maxWidth: '100%' },
  deleteButton: { flexGrow: 1 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
