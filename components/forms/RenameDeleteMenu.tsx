import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { MoreButton } from '@/components/ui/MoreButton';
import { requestConfirmation } from '@/src/store/dialogStore';

interface RenameDeleteMenuProps {
  name: string;
  /** Says in the confirmation what the deletion affects. */
  deleteMessage: string;
  renderRenameSheet: (onClose: () => void) => ReactNode;
  onDelete: () => void;
}

/** The "more" button of a custom tag or a collection. */
export function RenameDeleteMenu({
  name,
  deleteMessage,
  renderRenameSheet,
  onDelete,
}: RenameDeleteMenuProps): ReactElement {
  const { t } = useTranslation(['forms', 'common']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { name }),
      message: deleteMessage,
      icon: 'trash',
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <>
      <MoreButton label={t('edit', { name })} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        title={name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: t('rename'), icon: 'pencil', onPress: () => setIsRenaming(true) },
          {
            label: t('common:delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {isRenaming && renderRenameSheet(() => setIsRenaming(false))}
    </>
  );
}
