import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameDeleteMenu } from '@/components/forms/RenameDeleteMenu';
import { TagNameSheet } from '@/components/tags/TagNameSheet';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useClipCountsByTag, useDeleteTag, useTags } from '@/src/hooks/tags/useTags';
import type { ExerciseTag } from '@/src/types/library';
import type { RootScreenProps } from '@/src/types/navigation';

export function ExerciseTagsScreen({ navigation }: RootScreenProps<'ExerciseTags'>): ReactElement {
  const { t } = useTranslation(['tags', 'common']);
  const { data: tags = [], status, refetch } = useTags();
  const { data: clipCounts = {} } = useClipCountsByTag();
  const deleteTag = useDeleteTag();
  const [isCreating, setIsCreating] = useState(false);
  const [builtInTags, customTags] = partition(tags, (tag) => tag.builtIn);

  function renderRow(tag: ExerciseTag): ReactElement {
    const clipCount = clipCounts[tag.id] ?? 0;
    return (
      <ListRow
        key={tag.id}
        icon={tag.builtIn ? 'barbell' : 'pricetag'}
        tone={tag.builtIn ? 'neutral' : 'violet'}
        title={tag.name}
        subtitle={t('common:clipCount', { count: clipCount })}
        trailing={
          !tag.builtIn && (
            <RenameDeleteMenu
              name={tag.name}
              deleteMessage={t('manage.deleteMessage', { count: clipCount })}
              renderRenameSheet={(onClose) => <TagNameSheet tag={tag} onClose={onClose} />}
              onDelete={() => deleteTag.mutate(tag.id)}
            />
          )
        }
      />
    );
  }

  return (
    <ScrollScreen
      header={<NavigationHeader title={t('manage.title')} onBack={navigation.goBack} />}
    >
      {status === 'pending' && <ListSkeleton rowCount={6} />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <>
          <ListSection
            title={t('manage.custom')}
            footnote={customTags.length === 0 ? t('manage.customHint') : undefined}
          >
            {customTags.map(renderRow)}
            <ListRow
              icon="add"
              title={t('newTag')}
              hasChevron={false}
              onPress={() => setIsCreating(true)}
            />
          </ListSection>
          <ListSection title={t('manage.builtIn')} footnote={t('manage.builtInHint')}>
            {builtInTags.map(renderRow)}
          </ListSection>
        </>
      )}
      {isCreating && <TagNameSheet onClose={() => setIsCreating(false)} />}
    </ScrollScreen>
  );
}
