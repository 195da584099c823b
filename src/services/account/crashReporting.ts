import type { CrashReporter } from '@/src/device/crashReporter';
import type { AuthStore } from '@/src/store/authStore';
import type { PreferencesStore } from '@/src/store/preferencesStore';

interface CrashReportingDependencies {
  userId: string;
  crashReporter: CrashReporter;
  authStore: AuthStore;
  preferencesStore: PreferencesStore;
}

/** Applies the user's id and opt-out until sign-out. An opt-out stays in effect afterwards. */
export function configureCrashReporting({
  userId,
  crashReporter,
  authStore,
  preferencesStore,
}: CrashReportingDependencies): void {
  const applyPreference = (): void =>
    crashReporter.setEnabled(preferencesStore.getState().isCrashReportingEnabled);
  crashReporter.setUserId(userId);
  applyPreference();

  const unsubscribeFromPreferences = preferencesStore.subscribe(applyPreference);
  const unsubscribeFromAuth = authStore.subscribe(({ user }) => {
    if (user?.id === userId) return;
    crashReporter.setUserId(null);
    unsubscribeFromPreferences();
    unsubscribeFromAuth();
  });
}
