import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { joinDetails } from '@/src/utils/formatList';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation();
  const { displayName, styles } = useAccountProfile();
  const styleNames = joinDetails(styles.map((style) => t(`auth:styles.${style}`)));
  return (
    <ListSection>
      <ListRow
        leading={<Avatar name={displayName} size={52} tone="accent" />}
        title={displayName}
        subtitle={styleNames || t('profile.noStyles')}
        onPress={() => navigation.navigate('Profile')}
      />
    </ListSection>
  );
}
