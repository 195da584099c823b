import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BumpPanel } from '@/components/pairing/BumpPanel';
import { CodePanel } from '@/components/pairing/CodePanel';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playImpactHaptic } from '@/components/ui/haptics';
import { useBumpDetection } from '@/src/hooks/pairing/useBumpDetection';
import { useAccountServices } from '@/src/hooks/useServices';
import type { PairingEvent, PairingState } from '@/src/services/pairing/pairingState';

interface PairingMethodProps {
  phase: PairingState['phase'];
  dispatch: Dispatch<PairingEvent>;
  /** Absent when the other method is unavailable. */
  onSwitchMethod?: () => void;
}

export function CodePairing({
  phase,
  dispatch,
  onSwitchMethod,
}: PairingMethodProps): ReactElement | null {
  const { t } = useTranslation('friends');
  // A match uses up the code. Remounting afterwards creates a new one.
  if (phase === 'matched' || phase === 'finished') return null;
  return (
    <>
      <CodePanel onMatch={(pairing) => dispatch({ ...pairing, type: 'match' })} />
      {onSwitchMethod && (
        <Button label={t('bump.switchTo')} variant="ghost" onPress={onSwitchMethod} />
      )}
    </>
  );
}

/** Falls back to the code when the location or the accelerometer is unavailable. */
export function BumpPairing({ phase, dispatch, onSwitchMethod }: PairingMethodProps): ReactElement {
  const { t } = useTranslation('friends');
  const { device, realtime } = useAccountServices();
  const { isConnected } = useStore(realtime.statusStore);
  const status = useBumpDetection(() => {
    playImpactHaptic();
    dispatch({ type: 'bumpSent' });
  });

  if (status === 'locationUnavailable' || status === 'sensorUnavailable') {
    const settingsAction = {
      label: t('bump.settings'),
      onPress: () => device.openSystemSettings(),
    };
    return (
      <>
        <Banner
          icon="information-circle"
          tone="gold"
          title={t(`bump.${status}.title`)}
          message={t(`bump.${status}.message`)}
          action={status === 'locationUnavailable' ? settingsAction : undefined}
        />
        <CodePairing phase={phase} dispatch={dispatch} />
      </>
    );
  }
  const connectedStatus = phase === 'searching' || phase === 'noMatch' ? phase : status;
  return (
    <>
      <BumpPanel status={isConnected ? connectedStatus : 'connecting'} />
      <Button
        label={t('code.switchTo')}
        icon="keypad"
        variant="secondary"
        onPress={onSwitchMethod}
      />
    </>
  );
}
