import { use, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { applyAlpha } from '../design/colors';
import { radius, spacing } from '../design/layout';
import { ColorSchemeContext, createThemedStyles, useColors } from '../design/theme';
import { MAX_FONT_SCALE, typography } from '../design/typography';
import { LabeledSection } from './LabeledSection';

interface TextFieldProps extends TextInputProps {
  label: string;
}

export function TextField({ label, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LabeledSection label={label}>
      <TextInput
        aria-label={label}
        returnKeyType="done"
        keyboardAppearance={use(ColorSchemeContext)}
        placeholderTextColor={colors.textMuted}
        selectionColor={applyAlpha(colors.accent, 0.5)}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        style={styles.input}
        {...inputProps}
      />
    </LabeledSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.large,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
