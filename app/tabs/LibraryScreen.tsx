import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LibraryHeader } from '@/components/library/LibraryHeader';
import { SessionList } from '@/components/library/SessionList';
import { ExerciseList } from '@/components/progress/ExerciseList';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useClipSelection } from '@/components/selection/useClipSelection';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { sizes, spacing } from '@/src/theme';
import type { TabScreenProps } from '@/src/types/navigation';

const VIEWS = ['sessions', 'lifts'] as const;

type LibraryView = (typeof VIEWS)[number];

export function LibraryScreen({ navigation, route }: TabScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation('library');
  const selection = useClipSelection();
  const [view, setView] = useState<LibraryView>('sessions');

  // The calendar and other screens both request a jump through the route parameter.
  const targetDate = route.params?.sessionDate;
  const setTargetDate = useCallback(
    (sessionDate?: string) => navigation.setParams({ sessionDate }),
    [navigation],
  );
  if (targetDate !== undefined && view !== 'sessions') setView('sessions');

  function changeView(nextView: LibraryView): void {
    selection.clearSelection();
    setTargetDate(undefined);
    setView(nextView);
  }

  return (
    <Screen
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <LibraryHeader onSelectSession={setTargetDate} />
        )
      }
    >
      <SegmentedControl
        label={t('view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={changeView}
        style={styles.views}
      />
      {view === 'sessions' ? (
        <SessionList
          selection={selection}
          targetDate={targetDate}
          onTargetReached={setTargetDate}
        />
      ) : (
        <ExerciseList onShowSessions={() => changeView('sessions')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: sizes.screenPadding, marginVertical: spacing.xs },
});
