import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CodeField } from '@/components/ui/CodeField';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/src/api/types';
import { useCountdown } from '@/src/hooks/pairing/useCountdown';
import { usePairingCode, useRedeemPairingCode } from '@/src/hooks/pairing/usePairingRequests';
import { getErrorMessage } from '@/src/services/getErrorMessage';
import { spacing } from '@/src/theme';
import { formatDuration } from '@/src/utils/formatDuration';

interface OwnCodeProps {
  pairingCode: Schemas['PairingCode'];
  onRenew: () => void;
}

function OwnCode({ pairingCode: { code, expiresAt }, onRenew }: OwnCodeProps): ReactElement {
  const { t } = useTranslation('friends');
  const remainingSec = useCountdown(expiresAt);
  if (remainingSec === 0) {
    return (
      <>
        <Text variant="row">{t('code.expired')}</Text>
        <Button
          label={t('code.renew')}
          icon="refresh"
          variant="secondary"
          size="pill"
          onPress={onRenew}
        />
      </>
    );
  }
  return (
    <>
      <Text variant="label" color="textMuted">
        {t('code.own')}
      </Text>
      <Text
        testID="pairing-code"
        variant="display"
        isTabular
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
      <Text variant="caption" color="textMuted" isTabular>
        {t('expiresIn', { time: formatDuration(remainingSec) })}
      </Text>
    </>
  );
}

/** Shows the user's own code, and takes a friend's. */
export function CodePanel({
  onMatch,
}: {
  onMatch: (pairing: Schemas['Pairing']) => void;
}): ReactElement {
  const { t } = useTranslation('friends');
  const ownCode = usePairingCode();
  const redeemCode = useRedeemPairingCode();
  const [typedCode, setTypedCode] = useState('');

  function submitCode(code: string): void {
    redeemCode.mutate(code, { onSuccess: onMatch });
  }

  function changeCode(code: string): void {
    redeemCode.reset();
    setTypedCode(code);
  }

  return (
    <>
      <Text variant="bodyLarge" color="textMuted">
        {t('code.instructions')}
      </Text>
      <Card style={styles.card}>
        {ownCode.isSuccess && !ownCode.isFetching ? (
          <OwnCode pairingCode={ownCode.data} onRenew={() => ownCode.refetch()} />
        ) : (
          <QueryPlaceholder
            query={ownCode}
            skeleton={
              <SkeletonGroup>
                <Skeleton width={220} height={52} />
              </SkeletonGroup>
            }
          />
        )}
      </Card>
      <CodeField
        label={t('code.friend')}
        value={typedCode}
        error={redeemCode.error ? getErrorMessage(redeemCode.error) : undefined}
        onChangeText={changeCode}
        onComplete={submitCode}
      />
      <Button
        label={t('code.submit')}
        isDisabled={typedCode === ''}
        isLoading={redeemCode.isPending}
        onPress={() => submitCode(typedCode)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, minHeight: 150 },
  code: { fontSize: 44, lineHeight: 52, letterSpacing: 4 },
});
