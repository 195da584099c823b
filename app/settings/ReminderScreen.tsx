import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderPreview } from '@/components/settings/ReminderPreview';
import { TimeSelector } from '@/components/settings/TimeSelector';
import { WeekdaySelector } from '@/components/settings/WeekdaySelector';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Switch } from '@/components/ui/Switch';
import { useReminder } from '@/src/hooks/settings/useReminder';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useAccountServices } from '@/src/hooks/useServices';
import type { RootScreenProps } from '@/src/types/navigation';

export function ReminderScreen({ navigation }: RootScreenProps<'Reminder'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { device, profile } = useAccountServices();
  const { reminderEnabled, reminderDay, reminderTime } = useAccountProfile();
  const { summary, blockingPermission, setEnabled } = useReminder();
  const permissionActions = {
    undetermined: { label: t('reminder.allow'), onPress: () => setEnabled(true) },
    denied: { label: t('common:openSettings'), onPress: () => void device.openSystemSettings() },
  };

  return (
    <ScrollScreen
      header={<NavigationHeader title={t('reminder.title')} onBack={navigation.goBack} />}
    >
      <ListSection>
        <ListRow
          icon="alarm"
          tone="gold"
          title={t('reminder.toggle')}
          subtitle={summary}
          trailing={
            <Switch
              label={t('reminder.toggle')}
              value={reminderEnabled}
              onValueChange={setEnabled}
            />
          }
        />
      </ListSection>
      {blockingPermission && (
        <Banner
          icon="notifications-off"
          tone="gold"
          title={t('reminder.permissionTitle')}
          message={t('reminder.permissionMessage')}
          action={permissionActions[blockingPermission]}
        />
      )}
      {reminderEnabled && (
        <>
          <Field label={t('reminder.day')}>
            <WeekdaySelector
              label={t('reminder.day')}
              value={reminderDay}
              onChange={(weekday) => profile.updateProfile({ reminderDay: weekday })}
            />
          </Field>
          <Field label={t('reminder.time')}>
            <TimeSelector
              value={reminderTime}
              onChange={(time) => profile.updateProfile({ reminderTime: time })}
            />
          </Field>
        </>
      )}
      <ReminderPreview />
    </ScrollScreen>
  );
}
