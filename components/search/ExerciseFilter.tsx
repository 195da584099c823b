import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterDropdown, type FilterProps } from '@/components/search/FilterDropdown';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useTags } from '@/src/hooks/tags/useTags';
import { formatTagSelection } from '@/src/utils/searchFilters';

export function ExerciseFilter({
  value: tagIds,
  resultCount,
  onChange,
}: FilterProps<string[]>): ReactElement {
  const { t } = useTranslation('search');
  const { data: tags = [] } = useTags();
  const selectedTags = tags.filter((tag) => tagIds.includes(tag.id));
  return (
    <FilterDropdown
      name={t('filter.exercise')}
      valueLabel={formatTagSelection(selectedTags)}
      resultCount={resultCount}
      onClear={() => onChange([])}
    >
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            isSelected={tagIds.includes(tag.id)}
            onPress={() => onChange(xor(tagIds, [tag.id]))}
          />
        ))}
      </ChipGroup>
    </FilterDropdown>
  );
}
