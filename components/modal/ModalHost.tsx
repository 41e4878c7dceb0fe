import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Counts a modal as open until the returned function is called. */
const RegisterModalContext = createContext(() => () => {});

/** Draws the open modals over `children`, and hides `children` from screen readers while there is one. */
export function ModalHost({ children }: PropsWithChildren) {
  const [openModalCount, setOpenModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, []);

  return (
    <RegisterModalContext value={registerModal}>
      <BottomSheetModalProvider>
        {/* A collapsable view would be created natively only while hidden, which would reattach every screen. */}
        <View collapsable={false} aria-hidden={openModalCount > 0} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterModalContext>
  );
}

/** Counts the calling component as an open modal while it is mounted. */
export function useModalRegistration(): void {
  const registerModal = useContext(RegisterModalContext);
  useEffect(() => registerModal(), [registerModal]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
