import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@/dev/launcher/stack';

/** The last size is the one at which a test continues. */
const DISPLAYS = [
  { width: 360, height: 640, insets: { top: 24, bottom: 16 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const STABLE_SAMPLE_COUNT = 3;
const SAMPLE_INTERVAL_MS = 50;
const FAILING_IMPACTS = ['serious', 'critical'];

/** Excludes inactive tabs and pages, which stay laid out behind the active one. */
function filterActive(locator: Locator) {
  return locator.and(locator.page().locator(':visible:not([aria-hidden="true"] *)'));
}

async function waitForStableLayout(phone: Page) {
  const history = await phone.evaluateHandle(() => ({ layout: '', sampleCount: 0 }));
  await phone.waitForFunction(
    ([previous, requiredSampleCount]) => {
      const elements = [...document.querySelectorAll('[dir], img, video')];
      const layout = JSON.stringify(elements.map((element) => element.getBoundingClientRect()));
      const isBusy =
        [...document.images].some((image) => !image.complete && image.loading !== 'lazy') ||
        document.getAnimations().some((animation) => animation instanceof CSSTransition);
      previous.sampleCount = isBusy || layout !== previous.layout ? 0 : previous.sampleCount + 1;
      previous.layout = layout;
      return previous.sampleCount >= requiredSampleCount;
    },
    [history, STABLE_SAMPLE_COUNT] as const,
    { polling: SAMPLE_INTERVAL_MS },
  );
}

async function listAccessibilityViolations(phone: Page) {
  const { violations } = await new AxeBuilder({ page: phone })
    // The default mode opens a second page for each scan, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // This rule is about scrolling with a browser's keyboard. Screen readers on phones scroll any view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Waits for `expected` (a text or a locator), saves one picture per size and scans with axe. */
export async function captureState(phone: Page, stateName: string, expected: string | Locator) {
  const { file, project } = test.info();
  const fileName = `${path.basename(file, '.screenshots.ts')}.${stateName}.png`;
  const locator = typeof expected === 'string' ? phone.getByText(expected) : expected;
  await expect(filterActive(locator).first()).toBeVisible();

  for (const { width, height, insets } of DISPLAYS) {
    await phone.evaluate((value) => window.devControls.setSafeAreaInsets(value), insets);
    // An open sheet applies a new inset only when its container resizes afterwards.
    await waitForStableLayout(phone);
    await phone.setViewportSize({ width, height });
    await waitForStableLayout(phone);
    await phone.screenshot({
      path: path.join(REPOSITORY_ROOT, 'screenshots', project.name, `${width}x${height}`, fileName),
    });
  }
  expect.soft(await listAccessibilityViolations(phone), `axe: ${fileName}`).toEqual([]);
}

/** Like `captureState`, after the posters of the cloud-only clips on screen have downloaded. */
export async function captureWithPosters(phone: Page, stateName: string, expectedText: string) {
  await expect(filterActive(phone.getByText(expectedText)).first()).toBeVisible();
  await expect(filterActive(phone.getByTestId('thumbnail-placeholder'))).toHaveCount(0);
  await captureState(phone, stateName, expectedText);
}

/** Captures the sheet or dialog named `title`, then closes it as Android's back button does. */
export async function captureDialog(phone: Page, stateName: string, title: string) {
  const dialog = phone.getByRole('dialog', { name: title });
  await expect(dialog).toBeInViewport();
  await captureState(phone, stateName, dialog);
  await phone.keyboard.press('Escape');
  await expect(dialog).toHaveCount(0);
}
