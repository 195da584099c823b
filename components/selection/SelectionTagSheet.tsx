import { difference } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagSelector } from '@/components/tags/TagSelector';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ClipChanges } from '@/src/types/library';

interface SelectionTagSheetProps {
  clipCount: number;
  /** The tags that every selected clip has. Only these can be removed. */
  commonTagIds: string[];
  onSave: (changes: ClipChanges) => void;
  onClose: () => void;
}

export function SelectionTagSheet({
  clipCount,
  commonTagIds,
  onSave,
  onClose,
}: SelectionTagSheetProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const [tagIds = commonTagIds, setTagIds] = useState<string[]>();
  const addTagIds = difference(tagIds, commonTagIds);
  const removeTagIds = difference(commonTagIds, tagIds);
  const hasChanges = addTagIds.length + removeTagIds.length > 0;
  return (
    <Sheet
      isOpen
      title={t('selection.tagTitle', { count: clipCount })}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={!hasChanges}
          onPress={() => onSave({ addTagIds, removeTagIds })}
        />
      }
    >
      <TagSelector selectedTagIds={tagIds} onChange={setTagIds} />
      {clipCount > 1 && (
        <Text variant="caption" color="textMuted">
          {t('selection.tagHint')}
        </Text>
      )}
    </Sheet>
  );
}
