import type { ReactNode } from 'react';

import { radius } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** For a button on a surface rather than on the background. */
  isRaised?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  isRaised,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isRaised && styles.raised]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  raised: { backgroundColor: colors.surfaceRaised },
}));
