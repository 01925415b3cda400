import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';

interface MediaErrorProps {
  message: string;
  actions: readonly ButtonProps[];
}

/** Covers a photo or video that could not be shown. */
export function MediaError({ message, actions }: MediaErrorProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <IconTile icon="image-outline" color="textMuted" size={56} />
      <AppText variant="bodyStrong" isCentered isConstrained>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="secondary" isCompact {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.large,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.small },
});
