import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkAiAccess } from '../../ai/access';
import type { Completion } from '../../ai/completion';
import { PING_PROMPT, requestCompletion } from '../../ai/requestCompletion';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppServices, useAppStorage } from '../../hooks/useAppRuntime';
import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../localization/aiStrings';
import { commonStrings } from '../../localization/commonStrings';
import { toolErrorStrings } from '../../localization/toolErrorStrings';
import { SPACING } from '../../styles/metrics';
import { ConsentSheet } from './ConsentSheet';
import { useAssumedFullAccess } from './useProvider';

interface ProviderTestProps {
  label: string;
  /** Runs first, and resolves to false to stop the test. */
  prepareTest?(): Promise<boolean>;
}

/** Pings the saved provider, after consent, and shows the outcome. */
export function ProviderTest({ label, prepareTest }: ProviderTestProps) {
  const services = useAppServices();
  const storage = useAppStorage();
  const hasFullAccess = useAssumedFullAccess();
  const strings = useStrings(aiStrings);
  const common = useStrings(commonStrings);
  const errors = useStrings(toolErrorStrings);
  const [consent, setConsent] = useState({ isOpen: false, host: '' });
  const [outcome, setOutcome] = useState<Completion | 'waiting' | null>(null);
  const request = useRef<AbortController | null>(null);
  useEffect(() => () => request.current?.abort(), []);

  function cancelTest() {
    request.current?.abort();
    setOutcome(null);
  }

  async function sendPing() {
    cancelTest();
    const provider = storage.ai.getProvider();
    const access = checkAiAccess(provider, hasFullAccess);
    if (access.error === 'noConsent') {
      setConsent({ isOpen: true, host: access.host });
      return;
    }
    request.current = new AbortController();
    const { signal } = request.current;
    setOutcome('waiting');
    const completion = await requestCompletion(services, {
      provider,
      hasFullAccess,
      prompt: PING_PROMPT,
      signal,
    });
    if (!signal.aborted) {
      setOutcome(completion);
    }
  }

  async function startTest() {
    if (prepareTest === undefined || (await prepareTest())) {
      await sendPing();
    }
  }

  const isWaiting = outcome === 'waiting';
  return (
    <View style={styles.container}>
      <Button
        label={isWaiting ? strings.testing : label}
        icon="pulse-outline"
        variant="secondary"
        isBusy={isWaiting}
        isDisabled={!hasFullAccess}
        onPress={startTest}
      />
      {isWaiting && (
        <Button
          label={common.cancel}
          variant="plain"
          isCompact
          onPress={cancelTest}
        />
      )}
      {outcome !== null &&
        !isWaiting &&
        ('error' in outcome ? (
          <Notice
            tone="error"
            title={errors[outcome.error].title}
            message={outcome.detail ?? errors[outcome.error].hint}
          />
        ) : (
          <Notice
            tone="success"
            title={strings.testPassed}
            message={strings.testPassedDetail}
          />
        ))}
      <ConsentSheet
        {...consent}
        confirmLabel={strings.allowAndTest}
        onGranted={sendPing}
        onClose={() => setConsent({ ...consent, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
