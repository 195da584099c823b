import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

export function AddFriendButton({ size }: Pick<ButtonProps, 'size'>): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();

  return (
    <Button
      label={t('home.addFriend')}
      icon="person-add-outline"
      variant="secondary"
      size={size}
      onPress={() => navigation.navigate('Pairing', { method: 'bump' })}
    />
  );
}
