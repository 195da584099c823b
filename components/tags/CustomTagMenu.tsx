import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagNameSheet } from '@/components/tags/TagNameSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteTag } from '@/src/hooks/tags/useTags';
import { requestConfirmation } from '@/src/store/dialogStore';
import type { ClipTag } from '@/src/types/library';

interface CustomTagMenuProps {
  tag: ClipTag;
  clipCount: number;
}

/** The button and the sheets that rename or delete a custom tag. */
export function CustomTagMenu({ tag, clipCount }: CustomTagMenuProps): ReactElement {
  const { t } = useTranslation(['tags', 'common']);
  const [openSheet, setOpenSheet] = useState<'actions' | 'rename' | null>(null);
  const deleteTag = useDeleteTag();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('manage.deleteTitle', { name: tag.name }),
      message: t('manage.deleteMessage', { count: clipCount }),
      icon: 'trash',
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteTag.mutate(tag.id);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" color="textMuted" label={t('manage.edit', { name: tag.name })} onPress={() => setOpenSheet('actions')} />
      <ActionSheet
        title={tag.name}
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        actions={[
          { label: t('renameTag'), icon: 'pencil', onPress: () => setOpenSheet('rename') },
          { label: t('manage.delete'), icon: 'trash', isDestructive: true, onPress: confirmDeletion },
        ]}
      />
      {openSheet === 'rename' && <TagNameSheet tag={tag} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
