import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/theme';

import { AccentContext } from './theme/contexts';
import { useTheme } from './theme/use-theme';
import { useAndroidBack } from './use-android-back';

interface BottomModalProps extends Omit<BottomSheetModalProps, 'children' | 'onDismiss' | 'style'> {
  backgroundColor: ColorName;
  /** The least space between the modal and each side of the window. */
  sideMargin?: number;
  onClose: () => void;
  children: ReactNode;
}

/** The base of `Sheet` and `Confirmation`. It is open while mounted, and slides out after it unmounts. */
export function BottomModal({ backgroundColor, sideMargin = 0, onClose, children, ...modalProps }: BottomModalProps) {
  const { color, motion, radius, size, spacing } = useTheme();
  const accentName = useContext(AccentContext);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  useAndroidBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function reportDismissal() {
    // The library also reports the exit animation after an unmount, when the owner may have opened another modal.
    if (modalRef.current !== null) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.medium}
      animationConfigs={{ duration: motion.sheetMs, dampingRatio: 1 }}
      backgroundStyle={{
        borderRadius: radius.modal,
        borderWidth: 1,
        borderColor: color.outlineDefault,
        backgroundColor: color[backgroundColor],
      }}
      backdropComponent={ModalBackdrop}
      containerComponent={ModalContainer}
      onDismiss={reportDismissal}
      style={{ marginHorizontal: Math.max(sideMargin, (width - size.maxModalWidth) / 2) }}
      {...modalProps}
    >
      {/* While it slides out, the content is still there, and a second tap would repeat its action. */}
      <View onStartShouldSetResponderCapture={() => modalRef.current === null} style={styles.content}>
        {/* The modal renders in a portal, outside the screen's contexts. */}
        <AccentContext value={accentName}>{children}</AccentContext>
      </View>
    </BottomSheetModal>
  );
}

function ModalBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const { color } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
      accessibilityHint="Returns to the screen"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: color.modalBackdrop }]}
    />
  );
}

function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  content: { flex: 1 },
});
