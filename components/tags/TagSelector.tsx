import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagNameSheet } from '@/components/tags/TagNameSheet';
import { Chip, CHIP_HEIGHT } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTags } from '@/src/hooks/tags/useTags';
import { radii, spacing } from '@/src/theme';

/** Covers the lifts of a typical week, and fills three rows with the two trailing chips. */
const COLLAPSED_TAG_COUNT = 7;

interface TagSelectorProps {
  selectedTagIds: string[];
  onChange: (tagIds: string[]) => void;
}

export function TagSelector({ selectedTagIds, onChange }: TagSelectorProps): ReactElement {
  const { t } = useTranslation('tags');
  const { data: tags, isError, refetch } = useTags();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCreating, setIsCreating] = useState(false);

  if (isError) return <ErrorState isCompact onRetry={refetch} />;
  if (!tags) return <Skeleton height={2 * CHIP_HEIGHT + spacing.sm} radius={radii.lg} />;

  const visibleTags = tags.filter(
    (tag, index) => isExpanded || index < COLLAPSED_TAG_COUNT || selectedTagIds.includes(tag.id),
  );

  function toggleTag(tagId: string): void {
    onChange(xor(selectedTagIds, [tagId]));
  }

  return (
    <ChipGroup>
      {visibleTags.map(({ id, name }) => {
        const isSelected = selectedTagIds.includes(id);
        return (
          <Chip
            key={id}
            label={name}
            icon={isSelected ? 'checkmark' : undefined}
            isSelected={isSelected}
            onPress={() => toggleTag(id)}
          />
        );
      })}
      {visibleTags.length < tags.length && (
        <Chip variant="dropdown" label={t('allTags')} onPress={() => setIsExpanded(true)} />
      )}
      <Chip variant="add" label={t('newTag')} onPress={() => setIsCreating(true)} />
      {isCreating && <TagNameSheet onCreated={toggleTag} onClose={() => setIsCreating(false)} />}
    </ChipGroup>
  );
}
