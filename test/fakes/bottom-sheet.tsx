/** The library's mock, except that a modal renders in a portal beside the screens, as the real one does. */
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle } from 'react';

function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present() {} }));
  return <Portal>{children}</Portal>;
}

export const fakeBottomSheet = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
