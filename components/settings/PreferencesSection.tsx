import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { useReminder } from '@/src/hooks/settings/useReminder';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { usePreference } from '@/src/hooks/usePreference';
import { useAccountServices } from '@/src/hooks/useServices';
import { spacing } from '@/src/theme';

function UnitsSelector(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'units' });
  const { profile } = useAccountServices();
  const selectedUnits = useUnits();
  return (
    <View role="radiogroup" aria-label={t('title')} style={styles.unitsSelector}>
      {(['kg', 'lb'] as const).map((units) => (
        <Chip
          key={units}
          role="radio"
          label={t(units)}
          isSelected={units === selectedUnits}
          onPress={() => profile.updateProfile({ units })}
        />
      ))}
    </View>
  );
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { summary, blockingPermission } = useReminder();
  const [themeName, setThemeName] = usePreference('themeName');
  return (
    <ListSection title={t('sections.preferences')}>
      <ListRow
        icon="barbell"
        tone="success"
        title={t('units.title')}
        trailing={<UnitsSelector />}
      />
      <ListRow
        icon="alarm"
        tone="gold"
        title={t('reminder.title')}
        subtitle={blockingPermission ? t('reminder.permissionTitle') : summary}
        onPress={() => navigation.navigate('Reminder')}
      />
      <ListRow
        icon="pricetags"
        tone="violet"
        title={t('exerciseTags')}
        onPress={() => navigation.navigate('ExerciseTags')}
      />
      <ListRow
        icon="moon"
        tone="teal"
        title={t('theme.title')}
        trailing={
          <Switch
            label={t('theme.title')}
            value={themeName === 'black'}
            onValueChange={(isBlack) => setThemeName(isBlack ? 'black' : 'dark')}
          />
        }
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  unitsSelector: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
});
