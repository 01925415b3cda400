import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useLocalization } from '../../i18n/LocalizationProvider';

/** A size as a headline figure. */
export function SizeEstimate({ bytes }: { bytes: number }): ReactNode {
  const { t, formatter } = useLocalization();
  return (
    <View
      accessible
      role="group"
      aria-label={formatter.formatSizeEstimate(bytes)}
      style={styles.line}
    >
      <AppText variant="detailStrong" color="textMuted" isConstrained>
        {t('size.about')}
      </AppText>
      <AppText variant="monoLarge">{formatter.formatBytes(bytes)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
