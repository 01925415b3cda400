import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { noticeDismissed, selectNotice, type Notice } from '../../store/notices/noticeSlice';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

const CONFIRMATION_DURATION_MS = 2000;
const ERROR_DURATION_MS = 5000;

function ToastMessage({ notice }: { notice: Notice }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();

  const isConfirmation = notice.type === 'rescued' || notice.type === 'historyReset';
  const message =
    notice.type === 'rescued'
      ? t('notice.rescued', { count: notice.count })
      : t(`notice.${notice.type}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = isConfirmation ? CONFIRMATION_DURATION_MS : ERROR_DURATION_MS;
    const timer = setTimeout(() => dispatch(noticeDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [notice, message, isConfirmation, dispatch]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(200)}
      exiting={FadeOut.duration(150)}
      style={[styles.toast, { top: top + spacing.small }]}
    >
      <Icon
        name={isConfirmation ? 'checkmark-circle' : 'alert-circle'}
        color={isConfirmation ? 'keep' : 'letGo'}
      />
      <AppText variant="detailStrong" isConstrained>
        {message}
      </AppText>
    </Animated.View>
  );
}

/** Shows the latest notice at the top, where it covers no swipe or review control. */
export function Toast(): ReactNode {
  const notice = useAppSelector(selectNotice);
  return notice && <ToastMessage notice={notice} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 52,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
