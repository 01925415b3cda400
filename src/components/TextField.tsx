import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { applyAlpha } from '../design/colors';
import { radius, spacing } from '../design/layout';
import { ColorSchemeContext, createThemedStyles, useColors } from '../design/theme';
import { MAX_FONT_SCALE, typography } from '../design/typography';
import { LabeledSection } from './LabeledSection';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  ref?: Ref<TextInputInstance>;
}

export function TextField({ label, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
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
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput]}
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
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  focusedInput: { borderColor: colors.accent },
}));
