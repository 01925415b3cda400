import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DateRangeFields } from '../../components/DateRangeFields';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { LabeledSection } from '../../components/LabeledSection';
import { radius, spacing } from '../../design/layout';
import { PERIOD_PRESETS, type PeriodDraft } from '../../domain/deckDraft';
import { useIsShort } from '../../hooks/useIsShort';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Chip } from './Chip';
import { YearPicker } from './YearPicker';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function WrappedChips(props: ViewProps): ReactNode {
  return <View style={styles.chips} {...props} />;
}

interface PeriodPickerProps {
  period: PeriodDraft;
  onChange: (period: PeriodDraft) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const { t, formatter } = useLocalization();
  // On a short phone, wrapped presets would push the chosen preset's picker out of view.
  const PresetGroup = useIsShort() ? HorizontalScroller : WrappedChips;
  return (
    <LabeledSection label={t('builder.period')}>
      <View style={styles.pickers}>
        <PresetGroup role="radiogroup" aria-label={t('builder.period')}>
          {PERIOD_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`builder.${preset}`)}
              isSelected={preset === period.preset}
              onPress={() => onChange({ ...period, preset })}
            />
          ))}
        </PresetGroup>
        {period.preset === 'year' && (
          <YearPicker value={period.year} onChange={(year) => onChange({ ...period, year })} />
        )}
        {period.preset === 'birthdayMonth' && (
          <WrappedChips role="radiogroup" aria-label={t('builder.birthdayMonth')}>
            {MONTHS.map((monthOfYear) => (
              <Chip
                key={monthOfYear}
                label={formatter.formatMonth(monthOfYear, 'short')}
                accessibilityLabel={formatter.formatMonth(monthOfYear, 'long')}
                isSelected={monthOfYear === period.monthOfYear}
                onPress={() => onChange({ ...period, monthOfYear })}
                style={styles.month}
              />
            ))}
          </WrappedChips>
        )}
        {period.preset === 'customDates' && (
          <DateRangeFields
            range={period.customRange}
            onChange={(customRange) => onChange({ ...period, customRange })}
          />
        )}
      </View>
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: spacing.medium },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  month: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0, borderRadius: radius.thumbnail },
});
