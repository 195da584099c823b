import type { Page } from '@playwright/test';

import type { ThemeName } from '@/src/theme';

/** Plays every video at rate 0, so that a story or a collection stays on its current frame. */
export function freezeVideos(phone: Page) {
  return phone.evaluate(() => {
    const { prototype } = HTMLMediaElement;
    const setRate = Object.getOwnPropertyDescriptor(prototype, 'playbackRate')!.set!;
    const startPlayback = prototype.play;
    Object.defineProperty(prototype, 'playbackRate', { get: () => 1, set: () => undefined });
    prototype.play = function play() {
      setRate.call(this, 0);
      return startPlayback.call(this);
    };
  });
}

/** Drops later timers of 1.5 s or more, which keeps toasts open and requests from timing out. */
export function disableLongTimers(phone: Page) {
  return phone.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...parameters: unknown[]) =>
        delayMs < 1500 ? startTimer(handler, delayMs, ...parameters) : 0,
    });
  });
}

/** Applies to every account without saved preferences, including one that signs up later. */
export function setDefaultTheme(phone: Page, themeName: ThemeName) {
  const defaultPreferences = JSON.stringify({ state: { themeName }, version: 0 });
  return phone.evaluate((preferences) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrDefault(key) {
      return getItem.call(this, key) ?? (key.endsWith('.preferences') ? preferences : null);
    };
  }, defaultPreferences);
}

/**
 * Scales text as the system's text size does. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from React's tree. `adjustsFontSizeToFit` is ignored.
 */
export function emulateFontScale(phone: Page, fontScale: number) {
  return phone.evaluate((systemScale) => {
    const scaledElements = new WeakSet<Element>();

    function getScaleLimit(element: Element): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      let fiber = entry?.[1].return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 1;
    }

    function scaleNewText() {
      const targets = [...document.querySelectorAll<HTMLElement>('[dir], [dir] > span, input')]
        .filter((element) => !scaledElements.has(element))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        });
      for (const { element, fontSize, lineHeight } of targets) {
        const scale = Math.min(systemScale, getScaleLimit(element));
        scaledElements.add(element);
        if (scale === 1) continue;
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }

    scaleNewText();
    new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
  }, fontScale);
}

/** Hides two side effects of the capture itself, neither of which occurs on a phone. */
export async function hideCaptureArtifacts(phone: Page) {
  // Escape stands for the back button, and a key press makes a browser draw focus rings.
  await phone.addStyleTag({ content: '* { outline: none }' });
  // This hook of @gorhom/bottom-sheet warns when the top inset of an open sheet changes.
  await phone.evaluate(() => {
    const logWarning = console.warn;
    Error.stackTraceLimit = 20;
    console.warn = (...values) => {
      if (!new Error().stack?.includes('useAnimatedLayout')) logWarning(...values);
    };
  });
}
