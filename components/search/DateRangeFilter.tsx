import { getYear, parseISO } from 'date-fns';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterDropdown, type FilterProps } from '@/components/search/FilterDropdown';
import { Calendar } from '@/components/ui/Calendar';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { DateRange } from '@/src/types/calendar';
import { extendDateRange, formatDateRange, listDateRangePresets } from '@/src/utils/dateRange';
import { extractMonth } from '@/src/utils/month';
import { computeSessionDate } from '@/src/utils/sessionDate';

type DateRangeFilterProps = FilterProps<DateRange | null>;

export function DateRangeFilter({
  value,
  resultCount,
  onChange,
}: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation('search');
  const valueLabel = value && formatDateRange(value);
  return (
    <FilterDropdown
      name={t('filter.date')}
      valueLabel={valueLabel}
      hint={valueLabel ?? t('date.hint')}
      resultCount={resultCount}
      onClear={() => onChange(null)}
    >
      <DateRangePicker value={value} onChange={onChange} />
    </FilterDropdown>
  );
}

function DateRangePicker({
  value,
  onChange,
}: Omit<DateRangeFilterProps, 'resultCount'>): ReactElement {
  const { t } = useTranslation('search');
  const today = computeSessionDate(new Date());
  const [month, setMonth] = useState(extractMonth(value?.endDate ?? today));

  function applyPreset(range: DateRange): void {
    onChange(range);
    setMonth(extractMonth(range.endDate));
  }

  return (
    <>
      <ChipGroup>
        {listDateRangePresets(today).map(({ name, range }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`date.${name}`, { year: getYear(parseISO(range.startDate)) })}
            isSelected={isEqual(range, value)}
            onPress={() => applyPreset(range)}
          />
        ))}
      </ChipGroup>
      <Calendar
        month={month}
        selectedRange={value}
        onMonthChange={setMonth}
        onSelectDate={(date) => onChange(extendDateRange(value, date))}
      />
    </>
  );
}
