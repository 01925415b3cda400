import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HorizontalScroller } from '../../components/HorizontalScroller';
import { radius } from '../../design/layout';
import { getSelectableYears } from '../../domain/dateRange';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectAssetCountsByYear } from '../../store/decks/overviewSelectors';
import { selectOldestYear } from '../../store/library/librarySelectors';
import { Chip } from './Chip';

interface YearPickerProps {
  value: number;
  onChange: (year: number) => void;
}

export function YearPicker({ value, onChange }: YearPickerProps): ReactNode {
  const { t, formatter } = useLocalization();
  const years = getSelectableYears(useToday(), useAppSelector(selectOldestYear));
  const countsByYear = useAppSelector(selectAssetCountsByYear);

  return (
    <HorizontalScroller role="radiogroup" aria-label={t('builder.year')}>
      {years.map((year) => {
        const count = countsByYear && (countsByYear.get(year) ?? 0);
        return (
          <Chip
            key={year}
            label={String(year)}
            labelVariant="monoBody"
            detail={count === null ? '…' : formatter.formatNumber(count)}
            accessibilityLabel={joinLabels([
              String(year),
              count !== null && t('common.photoCount', { count }),
            ])}
            isSelected={year === value}
            onPress={() => onChange(year)}
            style={styles.year}
          />
        );
      })}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  year: { minWidth: 76, borderRadius: radius.control },
});
