import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../design/layout';
import type { Asset } from '../../domain/asset';
import { formatDuration } from '../../i18n/Formatter';
import { joinDetails } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';

interface ViewerDetailsProps {
  asset: Asset;
  /** Undefined at the end of the list. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** The file's details, between the buttons that page without a drag. */
export function ViewerDetails({ asset, onPrevious, onNext }: ViewerDetailsProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { filename, width, height, mediaType, durationMs, estimatedBytes } = asset;
  const title = joinDetails([filename, mediaType === 'video' && formatDuration(durationMs)]);
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-back"
        label={t('viewer.previous')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View style={styles.details}>
        {title !== '' && (
          <AppText variant="detailStrong" isConstrained numberOfLines={1} ellipsizeMode="middle">
            {title}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted" isCentered isConstrained>
          {joinDetails([
            width > 0 && `${width} × ${height}`,
            formatter.formatSizeEstimate(estimatedBytes),
          ])}
        </AppText>
      </View>
      <IconButton
        icon="arrow-forward"
        label={t('viewer.next')}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, minHeight: 56 },
  details: { flex: 1, alignItems: 'center' },
});
