import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { useEnvironment } from '../hooks/useEnvironment';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/commonStrings';
import { componentStrings } from '../localization/componentStrings';
import { RADIUS, SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}

export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const strings = useStrings(componentStrings);
  return useCallback(
    () =>
      requestConfirmation({
        title: strings.discardTitle,
        message: strings.discardMessage,
        confirmLabel: strings.discard,
        cancelLabel: strings.keepEditing,
        isDestructive: true,
      }),
    [requestConfirmation, strings],
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => setPending({ ...confirmation, resolve })),
    [],
  );
  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <ConfirmationDialog
          {...pending}
          resolve={isConfirmed => {
            setPending(null);
            pending.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmationContext>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: PendingConfirmation) {
  const colors = useColors();
  const strings = useStrings(commonStrings);
  const { prefersReducedMotion } = useEnvironment();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={prefersReducedMotion ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => resolve(false)}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
      >
        <Card style={styles.dialog}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText tone="secondary" isCentered>
              {message}
            </AppText>
          )}
          <View style={styles.buttons}>
            <Button
              label={cancelLabel ?? strings.cancel}
              variant="secondary"
              onPress={() => resolve(false)}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolve(true)}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    padding: 20,
    paddingTop: SPACING.xl,
    borderRadius: RADIUS.xl,
  },
  // Cancel is drawn last but comes first in focus order.
  buttons: {
    flexDirection: 'column-reverse',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
