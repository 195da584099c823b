import { useEffect, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PairingSummary } from '@/components/pairing/PairingSummary';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/src/hooks/pairing/useCountdown';
import { useConfirmPairing, useDeclinePairing } from '@/src/hooks/pairing/usePairingRequests';
import type {
  FinishedState,
  MatchedState,
  PairingEvent,
} from '@/src/services/pairing/pairingState';
import { spacing } from '@/src/theme';

const CONFIRMATION_TIMEOUT_SEC = 60;

interface PairingSheetProps<State = MatchedState | FinishedState> {
  state: State;
  dispatch: Dispatch<PairingEvent>;
  onDone: () => void;
}

function MatchContent({ state, dispatch }: PairingSheetProps<MatchedState>): ReactElement {
  const { t } = useTranslation(['friends', 'common']);
  const { friendshipId, peerName: name, expiresAt } = state.pairing;
  const remainingSec = useCountdown(expiresAt);
  const confirmPairing = useConfirmPairing(friendshipId);
  const declinePairing = useDeclinePairing(friendshipId);
  const step = state.isConfirmed ? 'waiting' : 'confirm';

  useEffect(playSuccessHaptic, [friendshipId]);

  function handleDecline(): void {
    declinePairing.mutate();
    dispatch({ type: 'dismissed' });
  }

  return (
    <>
      <PairingSummary
        peerName={name}
        icon="link"
        color="accent"
        title={t(`match.${step}.title`, { name })}
        message={t(`match.${step}.message`)}
      />
      <View style={styles.countdown}>
        <ProgressBar
          label={t('match.timeLeft')}
          progress={remainingSec / CONFIRMATION_TIMEOUT_SEC}
          style={styles.bar}
        />
        <Text variant="caption" color="textMuted" isTabular>
          {t('match.seconds', { remainingSec })}
        </Text>
      </View>
      <View>
        <Button
          label={t(state.isConfirmed ? 'confirmed' : 'confirm')}
          icon={state.isConfirmed ? 'checkmark' : undefined}
          isDisabled={state.isConfirmed}
          isLoading={confirmPairing.isPending}
          onPress={() =>
            confirmPairing.mutate(undefined, { onSuccess: () => dispatch({ type: 'confirmed' }) })
          }
        />
        <Button
          label={t(state.isConfirmed ? 'common:cancel' : 'common:notNow')}
          variant="ghost"
          onPress={handleDecline}
        />
      </View>
    </>
  );
}

function OutcomeContent({
  state,
  dispatch,
  onDone,
}: PairingSheetProps<FinishedState>): ReactElement {
  const { t } = useTranslation(['friends', 'common']);
  const { outcome, peerName: name } = state;
  const areFriends = outcome === 'paired' || outcome === 'alreadyFriends';

  useEffect(() => {
    if (areFriends) playSuccessHaptic();
  }, [areFriends]);

  return (
    <>
      <PairingSummary
        peerName={name}
        icon={areFriends ? 'checkmark-circle' : 'unlink'}
        color={areFriends ? 'success' : 'textMuted'}
        title={t(`outcome.${outcome}.title`, { name })}
        message={t(`outcome.${outcome}.message`)}
      />
      {areFriends ? (
        <Button label={t('common:done')} onPress={onDone} />
      ) : (
        <Button label={t('common:retry')} onPress={() => dispatch({ type: 'dismissed' })} />
      )}
    </>
  );
}

/** Closing the sheet without an answer leaves the request pending in the friend list. */
export function PairingSheet({ state, ...props }: PairingSheetProps): ReactElement {
  const { t } = useTranslation('friends');
  return (
    <Sheet
      isOpen
      isHeaderHidden
      title={t('addFriend')}
      onClose={() => props.dispatch({ type: 'dismissed' })}
    >
      {state.phase === 'matched' ? (
        <MatchContent {...props} state={state} />
      ) : (
        <OutcomeContent {...props} state={state} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
