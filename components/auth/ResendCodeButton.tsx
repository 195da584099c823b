import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/src/store/toastStore';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }): ReactElement {
  const { t } = useTranslation('auth');
  const request = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast({ title: t('code.resent'), tone: 'success' }),
  });
  return (
    <TextButton
      icon="refresh"
      label={t('code.resend')}
      isDisabled={request.isPending}
      onPress={() => request.mutate()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
