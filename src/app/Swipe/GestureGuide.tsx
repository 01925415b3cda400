import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { ACTIONS_BY_DIRECTION } from './swipeActions';

const GESTURES = [
  { direction: 'left', icon: 'arrow-back', hintKey: 'swipe.guideLeft' },
  { direction: 'right', icon: 'arrow-forward', hintKey: 'swipe.guideRight' },
  { direction: 'down', icon: 'arrow-down', hintKey: 'swipe.guideDown' },
  { direction: 'up', icon: 'arrow-up', hintKey: 'swipe.guideUp' },
] as const;

/** Shown over the first deck that the user ever opens. */
export function GestureGuide(): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  if (useAppSelector((state) => state.settings.onboardingDone)) return null;

  function closeGuide(): void {
    dispatch(settingsChanged({ onboardingDone: true }));
  }

  return (
    <Dialog
      title={t('swipe.guideTitle')}
      message={t('swipe.guideText')}
      actions={[{ label: t('common.gotIt'), onPress: closeGuide }]}
      onClose={closeGuide}
    >
      <View style={styles.gestures}>
        {GESTURES.map(({ direction, icon, hintKey }) => (
          <View
            key={direction}
            accessible
            role="group"
            aria-label={joinLabels([t(hintKey), t(`swipe.${direction}`)])}
            style={styles.gesture}
          >
            <IconTile icon={icon} color={ACTIONS_BY_DIRECTION[direction]} size={40} />
            <View>
              <AppText
                variant="detailStrong"
                color={ACTIONS_BY_DIRECTION[direction]}
                isCentered
                isConstrained
              >
                {t(`swipe.${direction}`)}
              </AppText>
              <AppText variant="caption" color="textMuted" isCentered isConstrained>
                {t(hintKey)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gestures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  gesture: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.tiny,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
