import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

// The real sheet waits for animations that never run here. This one simply opens, through the same
// portal, so that its content lies outside the screen as it does on a phone.

export const BottomSheetModalProvider = PortalProvider;

export const BottomSheetBackdrop = () => null;

export function BottomSheetModal({ ref, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true) }));
  if (!open) return null;
  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}
