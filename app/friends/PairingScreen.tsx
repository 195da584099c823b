import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BumpPairing, CodePairing } from '@/components/pairing/PairingMethods';
import { PairingSheet } from '@/components/pairing/PairingSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { usePairingState } from '@/src/hooks/pairing/usePairingState';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { RootScreenProps } from '@/src/types/navigation';

export function PairingScreen({ navigation, route }: RootScreenProps<'Pairing'>): ReactElement {
  const { t } = useTranslation('friends');
  const isOnline = useIsOnline();
  const [state, dispatch] = usePairingState();
  const isBumpMethod = route.params.method === 'bump';
  const PairingMethod = isBumpMethod ? BumpPairing : CodePairing;

  return (
    <FormScreen header={<NavigationHeader title={t('addFriend')} onClose={navigation.goBack} />}>
      {isOnline ? (
        <PairingMethod
          phase={state.phase}
          dispatch={dispatch}
          onSwitchMethod={() => navigation.setParams({ method: isBumpMethod ? 'code' : 'bump' })}
        />
      ) : (
        <EmptyState
          icon="cloud-offline"
          tone="neutral"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      {(state.phase === 'matched' || state.phase === 'finished') && (
        <PairingSheet
          state={state}
          dispatch={dispatch}
          onDone={() => navigation.popTo('Friends')}
        />
      )}
    </FormScreen>
  );
}
