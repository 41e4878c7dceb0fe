import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  type BottomSheetModalProps,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/components/navigation/use-android-back';
import { AccentContext } from '@/components/theme/contexts';
import { useTheme } from '@/components/theme/use-theme';
import type { ColorName } from '@/constants/theme';

import { useModalRegistration } from './ModalHost';

interface BottomModalProps extends Omit<BottomSheetModalProps, 'children' | 'onDismiss' | 'style'> {
  backgroundColor: ColorName;
  /** The minimum margin between the modal and each side of the window. */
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
  const animationConfigs = useBottomSheetTimingConfigs({ duration: motion.sheetMs });
  useAndroidBack(onClose);
  useModalRegistration();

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
      animationConfigs={animationConfigs}
      backgroundStyle={{
        borderRadius: radius.modal,
        borderWidth: 1,
        borderColor: color.outlineDefault,
        backgroundColor: color[backgroundColor],
      }}
      backdropComponent={ModalBackdrop}
      onDismiss={reportDismissal}
      style={{ marginHorizontal: Math.max(sideMargin, (width - size.maxModalWidth) / 2) }}
      {...modalProps}
    >
      {/* During the exit animation the content is still mounted, and a second tap would repeat its action. */}
      <View
        onStartShouldSetResponderCapture={() => modalRef.current === null}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        {/* The modal renders in a portal, outside the screen's contexts. */}
        <AccentContext value={accentName}>{children}</AccentContext>
      </View>
    </BottomSheetModal>
  );
}

/** Hidden from screen readers, which would activate it with a tap at its center, where a row of the sheet can be. */
function ModalBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const { color } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdropContainer]}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, { backgroundColor: color.modalBackdrop }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdropContainer: { pointerEvents: 'box-none' },
  content: { flex: 1 },
});
