import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionCalendar } from '@/components/library/SessionCalendar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useVideoImport } from '@/src/hooks/import/useVideoImport';
import { useRecentSessions } from '@/src/hooks/library/useSessions';
import { extractMonth } from '@/src/utils/month';

export function LibraryHeader({
  onSelectSession,
}: {
  onSelectSession: (sessionDate: string) => void;
}): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { importFromPicker } = useVideoImport();
  const latestSession = useRecentSessions().data?.[0];
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectSession(sessionDate: string): void {
    setIsCalendarOpen(false);
    onSelectSession(sessionDate);
  }

  const actions = (
    <>
      {latestSession && (
        <IconButton
          icon="calendar-outline"
          variant="bordered"
          label={t('calendar.open')}
          onPress={() => setIsCalendarOpen(true)}
        />
      )}
      <IconButton
        icon="images-outline"
        variant="bordered"
        label={t('browseByDay')}
        onPress={() => navigation.navigate('PhotoLibrary')}
      />
      <Button label={t('import')} icon="add" size="pill" onPress={() => importFromPicker()} />
    </>
  );

  return (
    <>
      <LargeTitleHeader title={t('title')} trailing={actions} />
      {latestSession && (
        <Sheet
          title={t('calendar.title')}
          isOpen={isCalendarOpen}
          onClose={() => setIsCalendarOpen(false)}
        >
          <SessionCalendar
            initialMonth={extractMonth(latestSession.sessionDate)}
            onSelectSession={selectSession}
          />
        </Sheet>
      )}
    </>
  );
}
