import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAppServices } from '../hooks/useAppRuntime';
import { useColors } from '../hooks/useColors';
import {
  FocusedInputContext,
  useFocusedInputScroll,
} from '../hooks/useFocusedInputScroll';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/commonStrings';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { useDiscardConfirmation } from './ConfirmationProvider';
import { IconButton } from './IconButton';
import { useScreenHiding } from './SheetProvider';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** When true, the sheet asks before it closes and cannot be dragged away. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
  /** Rendered in a portal, outside the screen's route and contexts. */
  children: ReactNode;
}

/** VoiceOver skips only the siblings of a modal view, so the flag belongs on the sheet's outermost view. */
function ModalContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

export function Sheet({
  isOpen,
  title,
  hasUnsavedChanges = false,
  onClose,
  children,
}: SheetProps) {
  const colors = useColors();
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const { platform } = useAppServices();
  const confirmDiscard = useDiscardConfirmation();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const { scrollViewRef, scrollViewProps, contentRef, focusedInputRef } =
    useFocusedInputScroll<BottomSheetScrollViewMethods>();
  useScreenHiding(isOpen);

  const requestClose = async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  };

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresented.current) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || platform !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  });

  const handleDismiss = () => {
    // Still presented means that a gesture, not `isOpen`, dismissed the sheet.
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  };

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        opacity={1}
        style={[backdropProps.style, { backgroundColor: colors.backdrop }]}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedChanges ? 'none' : 'close'}
      />
    ),
    [colors, hasUnsavedChanges],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={title}
      accessibilityRole="none"
      topInset={insets.top + SPACING.sm}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={[styles.background, { backgroundColor: colors.card }]}
      handleIndicatorStyle={{ backgroundColor: colors.switchTrack }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView ref={scrollViewRef} {...scrollViewProps}>
        <View
          ref={contentRef}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              tone="secondary"
              label={strings.close}
              onPress={requestClose}
            />
          </View>
          <FocusedInputContext value={focusedInputRef}>
            {children}
          </FocusedInputContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderRadius: 0,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
});
