const VIEWPORT = { x: 0, y: 0, width: 390, height: 700 };

/** Replaces FlashList's `measureLayout` module, since views have no size in Jest. */
module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => VIEWPORT,
  measureFirstChildLayout: () => VIEWPORT,
  measureItemLayout: () => ({ ...VIEWPORT, height: 100 }),
};
