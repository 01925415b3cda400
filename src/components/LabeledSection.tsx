import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import { AppText } from './AppText';

interface LabeledSectionProps {
  label: string;
  children?: ReactNode;
}

export function LabeledSection({ label, children }: LabeledSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
  label: { paddingHorizontal: spacing.tiny },
});
