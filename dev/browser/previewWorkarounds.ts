import '@/dev/browser/preview.css';

import { pull } from 'es-toolkit';
import { BackHandler, TextInput } from 'react-native';

import { mapWheelToSwipe } from '@/dev/browser/mapWheelToSwipe';

/** BottomSheetTextInput calls this method on blur; react-native-web has only its former name. */
function aliasFocusedInputGetter(): void {
  const { currentlyFocusedField } = TextInput.State as { currentlyFocusedField: unknown };
  Object.assign(TextInput.State, { currentlyFocusedInput: currentlyFocusedField });
}

/**
 * A browser rejects `play()` when a pause or a new source interrupts it, or autoplay is blocked.
 * expo-video drops that promise, so each rejection would surface as an uncaught error.
 */
function ignoreInterruptedPlayback(): void {
  const browserPlay = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function play() {
    return browserPlay.call(this).catch((error: DOMException) => {
      // NotSupportedError also fires the element's `error` event, which the player reports.
      if (!['AbortError', 'NotAllowedError', 'NotSupportedError'].includes(error.name)) throw error;
    });
  };
}

/** react-native-web's BackHandler only logs an error. */
function mapEscapeToBackButton(): void {
  const handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => void pull(handlers, [handler]) };
  };
  // The capture phase is needed, because text fields stop the propagation of key events.
  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key === 'Escape')
        handlers.some((handler) => handler({ type: 'hardwareBackPress', timeStamp }));
    },
    { capture: true },
  );
}

/** In a browser, @gorhom/bottom-sheet expects this method on its text fields, and warns without it. */
function addScrollableNodeGetter(): void {
  function getScrollableNode(this: HTMLElement): HTMLElement {
    return this;
  }
  Object.assign(HTMLInputElement.prototype, { getScrollableNode });
  Object.assign(HTMLTextAreaElement.prototype, { getScrollableNode });
}

export function installPreviewWorkarounds(): void {
  aliasFocusedInputGetter();
  addScrollableNodeGetter();
  ignoreInterruptedPlayback();
  mapEscapeToBackButton();
  mapWheelToSwipe();
}
