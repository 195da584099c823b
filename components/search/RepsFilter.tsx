import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterDropdown, type FilterProps } from '@/components/search/FilterDropdown';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { RepRange } from '@/src/types/search';
import { formatRepRange, REP_RANGES } from '@/src/utils/searchFilters';

export function RepsFilter({
  value,
  resultCount,
  onChange,
}: FilterProps<RepRange | null>): ReactElement {
  const { t } = useTranslation('search');
  return (
    <FilterDropdown
      name={t('filter.reps')}
      valueLabel={value && formatRepRange(value)}
      resultCount={resultCount}
      onClear={() => onChange(null)}
    >
      <ChipGroup>
        {REP_RANGES.map((range) => (
          <Chip
            key={range.minReps}
            role="radio"
            label={formatRepRange(range)}
            isSelected={isEqual(range, value)}
            onPress={() => onChange(range)}
          />
        ))}
      </ChipGroup>
    </FilterDropdown>
  );
}
