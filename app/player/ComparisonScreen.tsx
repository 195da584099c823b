import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComparisonClipPicker } from '@/components/comparison/ComparisonClipPicker';
import { ComparisonPlayer } from '@/components/comparison/ComparisonPlayer';
import { ClipNotFound } from '@/components/player/ClipNotFound';
import { EditorSkeleton } from '@/components/player/EditorSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useComparisonClips, type ComparisonRole } from '@/src/hooks/comparison/useComparisonClips';
import type { RootScreenProps } from '@/src/types/navigation';

export function ComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'Comparison'>): ReactElement {
  const { t } = useTranslation('player');
  const { query, replaceClip } = useComparisonClips(
    route.params.clipId,
    route.params.referenceClipId,
  );
  const [isSwapped, setIsSwapped] = useState(false);
  const [roleToReplace, setRoleToReplace] = useState<ComparisonRole | null>(null);
  const { subject, reference } = query.data ?? {};
  const commonTag = subject?.tags.find(({ id }) => reference?.tags.some((tag) => tag.id === id));

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <EditorSkeleton />;
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!subject) return <ClipNotFound onClose={navigation.goBack} />;
    return (
      <EmptyState
        icon="git-compare"
        title={t('comparison.empty.title')}
        message={t('comparison.empty.message')}
      >
        <Button label={t('comparison.chooseClip')} onPress={() => setRoleToReplace('reference')} />
      </EmptyState>
    );
  }

  const header = (
    <NavigationHeader
      title={
        commonTag ? t('comparison.thenAndNow', { exercise: commonTag.name }) : t('comparison.title')
      }
      onClose={navigation.goBack}
      trailing={
        reference && (
          <IconButton
            icon="swap-horizontal"
            color="accent"
            label={t('comparison.swap')}
            onPress={() => setIsSwapped(!isSwapped)}
            edge="trailing"
          />
        )
      }
    />
  );

  return (
    <>
      <View aria-hidden={roleToReplace !== null} style={styles.screen}>
        {subject && reference ? (
          <Screen header={header}>
            <ComparisonPlayer
              clips={{ subject, reference }}
              isSwapped={isSwapped}
              isSuspended={roleToReplace !== null}
              onReplace={setRoleToReplace}
            />
          </Screen>
        ) : (
          <ScrollScreen header={header}>{renderPlaceholder()}</ScrollScreen>
        )}
      </View>
      {roleToReplace && (
        <ComparisonClipPicker
          replacedClip={roleToReplace === 'subject' ? subject : reference}
          otherClip={roleToReplace === 'subject' ? reference : subject}
          onSelect={(clipId) => replaceClip(roleToReplace, clipId)}
          onClose={() => setRoleToReplace(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
