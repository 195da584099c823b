import { debounce } from 'es-toolkit';

const VIDEO_SURFACE_SELECTOR = '[role="button"][aria-label^="Video"]';
/** Wheel events closer together than this belong to one scroll, which turns one page. */
const SCROLL_END_DELAY_MS = 150;
/** Fractions of the page height. The first movement only activates the gesture. */
const DRAG_OFFSETS = [0.03, 0.2, 0.4];

function dispatchSwipe(surface: Element, direction: number): void {
  const { left, top, width, height } = surface.getBoundingClientRect();

  function dispatchPointerEvent(type: string, offset: number): void {
    surface.dispatchEvent(
      new PointerEvent(type, {
        bubbles: true,
        pointerId: 1,
        pointerType: 'mouse',
        buttons: type === 'pointerup' ? 0 : 1,
        clientX: left + width / 2,
        clientY: top + height * (0.5 - direction * offset),
      }),
    );
  }

  dispatchPointerEvent('pointerdown', 0);
  DRAG_OFFSETS.forEach((offset) => dispatchPointerEvent('pointermove', offset));
  dispatchPointerEvent('pointerup', Math.max(...DRAG_OFFSETS));
}

/** The Player's pager follows a finger only, so a scroll over the video is replayed as a drag. */
export function mapWheelToSwipe(): void {
  const dispatchSwipeOnce = debounce(dispatchSwipe, SCROLL_END_DELAY_MS, { edges: ['leading'] });
  window.addEventListener('wheel', ({ target, deltaY }) => {
    const surface = target instanceof Element && target.closest(VIDEO_SURFACE_SELECTOR);
    if (surface && deltaY !== 0) dispatchSwipeOnce(surface, Math.sign(deltaY));
  });
}
