import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ThumbnailStack } from '../../components/ThumbnailStack';
import { spacing } from '../../design/layout';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsShort } from '../../hooks/useIsShort';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPermissionStatus } from '../../store/library/librarySelectors';
import { openSystemSettings, requestAccess } from '../../store/library/permissionThunks';

const BENEFITS = [
  { key: 'rediscover', icon: 'shuffle' },
  { key: 'tidy', icon: 'shield-checkmark' },
  { key: 'private', icon: 'lock-closed' },
] as const;

export function PermissionScreen(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPermissionStatus);
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();

  const isShort = useIsShort();
  const isDenied = status === 'denied' || status === 'blocked';
  const artworkWidth = isShort
    ? height * 0.24
    : Math.min(width - 56, height * (isDenied ? 0.26 : 0.4));

  return (
    <Screen hasGlow>
      <ScrollView contentContainerStyle={[styles.content, isShort && styles.shortContent]}>
        {!(isShort && isDenied) && (
          <View style={styles.artwork}>
            <ThumbnailStack width={artworkWidth} />
          </View>
        )}
        <View style={styles.headline}>
          <AppText variant="monoCaption" color="accent" style={styles.brand}>
            RIFFLE
          </AppText>
          <AppText role="heading" variant={isShort ? 'heading' : 'title'}>
            {t('permission.title')}
          </AppText>
        </View>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={styles.benefit}>
            <IconTile icon={icon} size={40} />
            <View style={styles.benefitTexts}>
              <AppText variant="bodyStrong">{t(`permission.${key}Title`)}</AppText>
              <AppText variant="detail" color="textMuted">
                {t(`permission.${key}Text`)}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        {isDenied && (
          <AppText role="alert" variant="detail" color="textMuted" isCentered isConstrained>
            {t('permission.denied')}
          </AppText>
        )}
        {status !== 'blocked' && (
          <Button label={t('permission.allow')} onPress={() => dispatch(requestAccess())} />
        )}
        {isDenied && (
          <Button
            label={t('permission.openSettings')}
            variant={status === 'blocked' ? 'primary' : 'secondary'}
            onPress={() => dispatch(openSystemSettings())}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.large,
    paddingHorizontal: spacing.extraLarge,
    paddingVertical: spacing.medium,
  },
  shortContent: { gap: 10 },
  artwork: { alignItems: 'center' },
  headline: { gap: spacing.tiny, marginBottom: spacing.tiny },
  brand: { letterSpacing: 3 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  benefitTexts: { flex: 1 },
  actions: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingTop: spacing.small },
});
