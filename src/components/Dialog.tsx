import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors } from '../design/colors';
import { radius, shadows, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

export interface DialogProps {
  title: string;
  message?: string;
  /** Shown above the title. */
  artwork?: ReactNode;
  children?: ReactNode;
  actions: readonly ButtonProps[];
  /** Called by Android's back button, and by a tap outside unless `hasInput`. */
  onClose: () => void;
  hasInput?: boolean;
}

/** The app's one modal. It is visible while mounted. */
export function Dialog({
  title,
  message,
  artwork,
  children,
  actions,
  onClose,
  hasInput = false,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { marginTop: top, marginBottom: Math.max(bottom, spacing.small) }]}
        >
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {artwork && <View style={styles.artwork}>{artwork}</View>}
            <View style={styles.stack}>
              <AppText role="heading" variant="section" isCentered isConstrained>
                {title}
              </AppText>
              {message && (
                <AppText variant="detail" color="textMuted" isCentered>
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
          {/* Outside the scroll view, so that large text and the keyboard never hide them. */}
          <View style={actions.length > 0 ? [styles.stack, styles.actions] : styles.spacer}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    backgroundColor: fixedColors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.photoCard,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    gap: spacing.large,
    padding: spacing.screen,
    paddingTop: spacing.extraLarge,
    paddingBottom: spacing.small,
  },
  actions: { padding: spacing.screen, paddingTop: spacing.small },
  spacer: { height: spacing.large },
  artwork: { alignItems: 'center' },
  stack: { gap: spacing.small },
}));
