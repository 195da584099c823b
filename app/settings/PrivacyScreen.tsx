import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormHeading } from '@/components/forms/FormHeading';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Switch } from '@/components/ui/Switch';
import { usePreference } from '@/src/hooks/usePreference';
import type { RootScreenProps } from '@/src/types/navigation';

const COLLECTED_DATA = [
  { category: 'contactInfo', icon: 'mail', tone: 'accent' },
  { category: 'userContent', icon: 'videocam', tone: 'violet' },
  { category: 'usageData', icon: 'stats-chart', tone: 'teal' },
  { category: 'diagnostics', icon: 'pulse', tone: 'orange' },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const [isReportingEnabled, setIsReportingEnabled] = usePreference('isCrashReportingEnabled');
  return (
    <ScrollScreen header={<NavigationHeader title={t('title')} onBack={navigation.goBack} />}>
      <FormHeading title={t('heading')} message={t('message')} />
      <ListSection title={t('friendsSection')}>
        <ListRow icon="eye" title={t('visible.title')} subtitle={t('visible.message')} />
        <ListRow
          icon="lock-closed"
          tone="success"
          title={t('hidden.title')}
          subtitle={t('hidden.message')}
        />
      </ListSection>
      <ListSection title={t('collectedSection')} footnote={t('location')}>
        {COLLECTED_DATA.map(({ category, icon, tone }) => (
          <ListRow
            key={category}
            icon={icon}
            tone={tone}
            title={t(`${category}.title`)}
            subtitle={t(`${category}.message`)}
          />
        ))}
      </ListSection>
      <ListSection footnote={t('crashReportsMessage')}>
        <ListRow
          icon="bug"
          tone="neutral"
          title={t('crashReports')}
          trailing={
            <Switch
              label={t('crashReports')}
              value={isReportingEnabled}
              onValueChange={setIsReportingEnabled}
            />
          }
        />
      </ListSection>
    </ScrollScreen>
  );
}
