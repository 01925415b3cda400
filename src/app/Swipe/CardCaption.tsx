import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import type { Asset } from '../../domain/asset';
import { joinDetails } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';

interface CardCaptionProps {
  asset: Asset;
  onShowMenu: () => void;
}

export function CardCaption({ asset: { captureTime }, onShowMenu }: CardCaptionProps): ReactNode {
  const styles = useStyles();
  const { t, formatter } = useLocalization();
  return (
    <View style={styles.caption}>
      <View style={styles.texts}>
        <AppText variant="section" isConstrained>
          {formatter.formatCaptureDate(captureTime)}
        </AppText>
        {captureTime !== null && (
          <AppText variant="monoCaption" color="textMuted" isConstrained>
            {joinDetails([formatter.formatTimeAgo(captureTime), formatter.formatTime(captureTime)])}
          </AppText>
        )}
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('swipe.more')}
        isRaised
        onPress={onShowMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: 14,
    paddingLeft: spacing.screen,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));
