import { createContext, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppServices } from '../hooks/useAppRuntime';
import { useColors } from '../hooks/useColors';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/commonStrings';
import {
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a pinned button. */
const BOTTOM_OFFSET = 72;

interface Toast {
  message: string;
  tone?: 'error';
  onUndo?(): void;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** The returned function replaces the visible toast. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { scheduler } = useAppServices();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs =
      toast.onUndo || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS;
    return scheduler.startTimer(() => setToast(null), durationMs);
  }, [scheduler, toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast && <ToastBar toast={toast} onDismiss={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function ToastBar({ toast, onDismiss }: { toast: Toast; onDismiss(): void }) {
  const colors = useColors();
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { message, tone, onUndo } = toast;
  return (
    <View
      role="status"
      style={[
        styles.toast,
        onUndo ? null : styles.passive,
        {
          marginBottom: insets.bottom + BOTTOM_OFFSET,
          backgroundColor: colors.toast,
          boxShadow: colors.floatingShadow,
        },
      ]}
    >
      {tone && <Icon name="alert-circle" color={colors.toastError} />}
      <AppText style={[styles.message, { color: colors.onToast }]}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          style={styles.undo}
          onPress={() => {
            onDismiss();
            onUndo();
          }}
        >
          <AppText variant="heading" style={{ color: colors.toastAction }}>
            {strings.undo}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  undo: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
