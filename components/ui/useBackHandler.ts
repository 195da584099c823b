import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Consumes Android's back button while `isEnabled`. The handler enabled last has priority. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  // Subscribing again on each render would move this handler ahead of newer ones.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
