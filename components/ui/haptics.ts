import * as Haptics from 'expo-haptics';

/** For a value step or a change of selection. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** For a like, a long press or the start of a drag. */
export function playImpactHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

/** For a match, a personal record or a completed task. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
