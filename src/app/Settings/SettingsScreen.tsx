import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { LabeledSection } from '../../components/LabeledSection';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../design/layout';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '../../domain/settings';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { RESOURCES_BY_LANGUAGE } from '../../i18n/languages';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectSettings, settingsChanged } from '../../store/settings/settingsSlice';
import { ChoiceRow } from './ChoiceRow';
import { PrivacySection } from './PrivacySection';
import { ResetHistoryRow } from './ResetHistoryRow';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const settings = useAppSelector(selectSettings);
  const exclusionCount = settings.exclusionFilters.length;

  return (
    <Screen>
      <ScreenHeader title={t('tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <LabeledSection label={t('settings.general')}>
          <RowGroup>
            <ChoiceRow
              icon="language"
              title={t('settings.language')}
              value={settings.language}
              options={LANGUAGE_SETTINGS}
              getLabel={(language) =>
                language === 'system'
                  ? t('settings.system')
                  : RESOURCES_BY_LANGUAGE[language].nativeName
              }
              onChange={(language) => dispatch(settingsChanged({ language }))}
            />
            <ChoiceRow
              icon="contrast"
              title={t('settings.appearance')}
              value={settings.appearance}
              options={APPEARANCE_SETTINGS}
              getLabel={(appearance) => t(`settings.${appearance}`)}
              onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
            />
            <SwitchRow
              leading={<IconTile icon="pulse" />}
              title={t('settings.haptics')}
              value={settings.haptics}
              onChange={(haptics) => dispatch(settingsChanged({ haptics }))}
            />
          </RowGroup>
        </LabeledSection>
        <LabeledSection label={t('settings.swiping')}>
          <RowGroup>
            <SwitchRow
              leading={<IconTile icon="eye-off" />}
              title={t('settings.hideSwiped')}
              value={settings.hideSwipedInShuffle}
              onChange={(hideSwipedInShuffle) => dispatch(settingsChanged({ hideSwipedInShuffle }))}
            />
            <Row
              leading={<IconTile icon="ban" />}
              title={t('exclusions.title')}
              subtitle={
                exclusionCount === 0
                  ? t('exclusions.none')
                  : t('exclusions.count', { total: exclusionCount })
              }
              onPress={() => navigation.navigate('ExclusionFilters')}
            />
            <ResetHistoryRow />
          </RowGroup>
        </LabeledSection>
        <PrivacySection />
        <AppText variant="monoCaption" color="textMuted" isCentered>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, padding: spacing.screen, paddingTop: spacing.tiny },
});
