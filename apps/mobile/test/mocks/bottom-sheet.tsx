import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

// The real sheet waits for animations that never run here. This one simply opens.

export const BottomSheetModalProvider = ({ children }) => children;

export const BottomSheetBackdrop = () => null;

export function BottomSheetModal({ ref, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true) }));
  return open ? <View>{children}</View> : null;
}
