import { createContext, use, useImperativeHandle } from 'react';

// The real sheet needs native layout to move, and the library's own mock never calls `onClose`.

export { View as BottomSheetBackdrop, ScrollView as BottomSheetScrollView } from 'react-native';

const SheetContext = createContext(null);

export function useBottomSheet() {
  return use(SheetContext);
}

export default function FakeBottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return <SheetContext value={{ close: onClose }}>{children}</SheetContext>;
}
