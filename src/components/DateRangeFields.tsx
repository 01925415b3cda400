import { parseISO } from 'date-fns/parseISO';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../design/layout';
import { ColorSchemeContext, createThemedStyles, useColors } from '../design/theme';
import { MIN_VALID_TIME } from '../domain/captureTime';
import { toIsoDate, setRangeStart, type DateRange } from '../domain/dateRange';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { joinLabels } from '../i18n/labels';
import { useLocalization } from '../i18n/LocalizationProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const FIELDS = [
  { bound: 'rangeStart', labelKey: 'builder.from' },
  { bound: 'rangeEnd', labelKey: 'builder.to' },
] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const { t, formatter } = useLocalization();
  const { DatePicker } = useServices();
  const today = useToday();
  const [openBound, setOpenBound] = useState<keyof DateRange | null>(null);

  function handleDateChange(date: Date): void {
    const isoDate = toIsoDate(date);
    onChange(
      openBound === 'rangeStart' ? setRangeStart(range, isoDate) : { ...range, rangeEnd: isoDate },
    );
  }

  return (
    <>
      <View style={styles.fields}>
        {FIELDS.map(({ bound, labelKey }) => (
          <Touchable
            key={bound}
            aria-label={joinLabels([t(labelKey), formatter.formatDate(range[bound])])}
            aria-expanded={openBound === bound}
            onPress={() => setOpenBound(openBound === bound ? null : bound)}
            style={[styles.field, openBound === bound && styles.openField]}
          >
            <AppText variant="caption" color="textMuted">
              {t(labelKey)}
            </AppText>
            <AppText variant="bodyStrong">{formatter.formatDate(range[bound], 'short')}</AppText>
          </Touchable>
        ))}
      </View>
      {openBound && (
        <DatePicker
          key={openBound}
          value={parseISO(range[openBound])}
          minimumDate={
            openBound === 'rangeEnd' ? parseISO(range.rangeStart) : new Date(MIN_VALID_TIME)
          }
          maximumDate={parseISO(today)}
          locale={formatter.language}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onChange={handleDateChange}
          onDismiss={() => setOpenBound(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { flexDirection: 'row', gap: spacing.small },
  field: {
    flex: 1,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  openField: { borderColor: colors.accent },
}));
