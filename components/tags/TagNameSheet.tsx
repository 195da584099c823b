import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/forms/NameSheet';
import { useCreateTag, useRenameTag } from '@/src/hooks/tags/useTags';
import type { ClipTag } from '@/src/types/library';
import { MAX_TAG_NAME_LENGTH } from '@/src/utils/limits';

interface TagNameSheetProps {
  /** The tag to rename. Without it, the sheet creates a tag. */
  tag?: ClipTag;
  onCreated?: (tagId: string) => void;
  onClose: () => void;
}

export function TagNameSheet({ tag, onCreated, onClose }: TagNameSheetProps): ReactElement {
  const { t } = useTranslation(['tags', 'common']);
  const createTag = useCreateTag();
  const renameTag = useRenameTag();

  async function saveName(name: string): Promise<void> {
    if (tag) return renameTag.mutateAsync({ id: tag.id, name });
    const createdTag = await createTag.mutateAsync(name);
    onCreated?.(createdTag.id);
  }

  return (
    <NameSheet
      title={t(tag ? 'renameTag' : 'newTag')}
      fieldLabel={t('tagName')}
      placeholder={t('tagNamePlaceholder')}
      submitLabel={t(tag ? 'common:save' : 'addTag')}
      maxLength={MAX_TAG_NAME_LENGTH}
      initialName={tag?.name}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
