import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LabeledSection } from '../../components/LabeledSection';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../design/layout';
import { useCapabilities } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPermissionStatus } from '../../store/library/librarySelectors';
import { chooseMorePhotos, openSystemSettings } from '../../store/library/permissionThunks';

export function PrivacySection(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { downloadsCloudAssets } = useCapabilities();
  const isLimited = useAppSelector(selectPermissionStatus) === 'limited';

  return (
    <LabeledSection label={t('settings.privacy')}>
      <RowGroup>
        <Row
          leading={<IconTile icon="images" />}
          title={t('settings.photoAccess')}
          subtitle={isLimited ? t('settings.limitedAccess') : t('settings.fullAccess')}
          actionLabel={t('settings.manageAccess')}
          onPress={() => dispatch(openSystemSettings())}
        />
        {isLimited && (
          <Row
            leading={<IconTile icon="add" />}
            title={t('library.chooseMore')}
            onPress={() => dispatch(chooseMorePhotos())}
          />
        )}
      </RowGroup>
      <View style={styles.note}>
        <Icon name="lock-closed" color="textMuted" size={17} />
        <AppText variant="caption" color="textMuted">
          {t('settings.privacyNote')}
          {downloadsCloudAssets && ` ${t('settings.cloudNote')}`}
        </AppText>
      </View>
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.tiny,
  },
});
