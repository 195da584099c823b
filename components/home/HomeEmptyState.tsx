import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AddFriendButton } from '@/components/home/AddFriendButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { scrollContentStyle } from '@/components/ui/ScrollScreen';
import { useVideoImport } from '@/src/hooks/import/useVideoImport';

/** For an account with neither clips nor friends. */
export function HomeEmptyState(): ReactElement {
  const { t } = useTranslation('feed');
  const { importFromPicker } = useVideoImport();

  return (
    <ScrollView contentContainerStyle={scrollContentStyle}>
      <EmptyState icon="videocam" title={t('home.empty.title')} message={t('home.empty.message')}>
        <Button label={t('home.empty.import')} icon="add" onPress={() => importFromPicker()} />
        <AddFriendButton />
        <Footnote icon="lock-closed" text={t('home.empty.privacy')} />
      </EmptyState>
    </ScrollView>
  );
}
