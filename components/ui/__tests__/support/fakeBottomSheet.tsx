import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

/** Replaces @gorhom/bottom-sheet, whose worklets and layout measurement do not run in Jest. */
export function BottomSheetModal({ ref, children }: { ref: Ref<unknown>; children: ReactNode }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

export { Fragment as BottomSheetModalProvider } from 'react';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';
