import type { Page } from '@playwright/test';

import type { PhoneState } from '@/dev/fakes/phoneState';

export function setPhoneState(phone: Page, state: Partial<PhoneState>) {
  return phone.evaluate((changes) => window.devControls.setState(changes), state);
}
