import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateRangeFields } from '../../components/DateRangeFields';
import { LabeledSection } from '../../components/LabeledSection';
import { radius, spacing } from '../../design/layout';
import { PERIOD_PRESETS, type PeriodDraft } from '../../domain/deckDraft';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Chip } from './Chip';
import { YearPicker } from './YearPicker';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface PeriodPickerProps {
  period: PeriodDraft;
  onChange: (period: PeriodDraft) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const { t, formatter } = useLocalization();
  return (
    <LabeledSection label={t('builder.period')}>
      <View
        role="radiogroup"
        aria-label={t('builder.period')}
        style={[styles.chips, styles.presets]}
      >
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`builder.${preset}`)}
            isSelected={preset === period.preset}
            onPress={() => onChange({ ...period, preset })}
          />
        ))}
      </View>
      {period.preset === 'year' && (
        <YearPicker value={period.year} onChange={(year) => onChange({ ...period, year })} />
      )}
      {period.preset === 'birthdayMonth' && (
        <View role="radiogroup" aria-label={t('builder.birthdayMonth')} style={styles.chips}>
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
        </View>
      )}
      {period.preset === 'customDates' && (
        <DateRangeFields
          range={period.customRange}
          onChange={(customRange) => onChange({ ...period, customRange })}
        />
      )}
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  presets: { marginBottom: spacing.tiny },
  month: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0, borderRadius: radius.thumbnail },
});
