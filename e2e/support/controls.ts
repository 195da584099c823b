import type { Locator, Page } from '@playwright/test';

export function pressButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function locateField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}
