import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { EmptyArtwork } from '../../components/EmptyArtwork';
import { IconTile } from '../../components/IconTile';
import { LabeledSection } from '../../components/LabeledSection';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../design/layout';
import { getExclusionKey, type ExclusionFilter } from '../../domain/exclusionFilter';
import { useAlbumError } from '../../hooks/useAlbum';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getFilterName } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectExclusionFilters } from '../../store/settings/exclusionSelectors';
import { exclusionFilterRemoved } from '../../store/settings/settingsSlice';
import { RangeExclusionForm } from './RangeExclusionForm';

/** Has no thumbnail: these are the photos that the user does not want to see. */
function ExclusionRow({ filter }: { filter: ExclusionFilter }): ReactNode {
  const { t, formatter } = useLocalization();
  const dispatch = useAppDispatch();
  const albumError = useAlbumError(filter);
  return (
    <Row
      leading={
        <IconTile icon={filter.type === 'album' ? 'albums' : 'calendar'} color="textMuted" />
      }
      title={getFilterName(filter, t, formatter)}
      subtitle={albumError ? t(`albums.${albumError}`) : t(`builder.${filter.type}`)}
      actionLabel={t('exclusions.remove')}
      onPress={() => dispatch(exclusionFilterRemoved(filter))}
    />
  );
}

export function ExclusionFiltersScreen({ navigation }: ScreenProps<'ExclusionFilters'>): ReactNode {
  const { t } = useLocalization();
  const filters = useAppSelector(selectExclusionFilters);
  const paddingBottom = useBottomPadding();
  const [isAddingRange, setIsAddingRange] = useState(false);
  const isEmpty = filters.length === 0 && !isAddingRange;

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('exclusions.title')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={isEmpty && styles.emptyIntroduction}>
          {isEmpty && (
            <>
              <EmptyArtwork icon="eye-off" />
              <AppText role="heading" variant="section" isCentered isConstrained>
                {t('exclusions.none')}
              </AppText>
            </>
          )}
          <AppText variant="detail" color="textMuted" isCentered={isEmpty}>
            {t('exclusions.explanation')}
          </AppText>
        </View>
        {isAddingRange ? (
          <RangeExclusionForm onClose={() => setIsAddingRange(false)} />
        ) : (
          <RowGroup>
            <Row
              leading={<IconTile icon="albums" />}
              title={t('exclusions.addAlbum')}
              onPress={() => navigation.navigate('ExclusionAlbumPicker')}
            />
            <Row
              leading={<IconTile icon="calendar" />}
              title={t('exclusions.addRange')}
              onPress={() => setIsAddingRange(true)}
            />
          </RowGroup>
        )}
        {filters.length > 0 && (
          <LabeledSection label={t('exclusions.hidden')}>
            <RowGroup>
              {filters.map((filter) => (
                <ExclusionRow key={getExclusionKey(filter)} filter={filter} />
              ))}
            </RowGroup>
          </LabeledSection>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, paddingHorizontal: spacing.screen },
  emptyIntroduction: { gap: spacing.small, paddingTop: spacing.screen },
});
