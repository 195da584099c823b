html {
  background: #121212;
  color-scheme: dark;
}

/* Phones draw no scroll bar, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A mouse drag stands for a swipe, so it must not select text or drag a picture. */
#root {
  user-select: none;
}

img {
  -webkit-user-drag: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
div[style*='safe-area-inset-top'] {
  padding-top: var(--safe-area-top, 0px) !important;
  padding-bottom: var(--safe-area-bottom, 0px) !important;
}

/* Phones keep a covered screen laid out. With rows of height 0, FlashList would mount all of them. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls a sheet's container when a field takes focus during the opening animation. */
#root div[style*='overflow: hidden']:has([aria-modal]) {
  overflow: clip !important;
}
