import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/common';
import { durationsMs, radii, spacing, useAppTheme } from '@/theme';

interface ModalSheetProps {
  label: string;
  /** Called after the sheet has moved off the screen. */
  onClose: () => void;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: durationsMs.medium };
/** A thumb that slides a little while walking still makes a tap, not a drag. */
const DRAG_THRESHOLD: [number, number] = [-spacing.md, spacing.md];

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/**
 * A sheet that is open while mounted; `children` close it with `useBottomSheet`. It avoids
 * `BottomSheetModal`, which never opens again after a `dismiss()` that precedes `present()`.
 */
export default function ModalSheet({ label, onClose, children }: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  return (
    <Overlay label={label} onDismiss={() => sheetRef.current?.close()}>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its controls on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLD}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
});
