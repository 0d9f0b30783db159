import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { revokeConsent } from '../../ai/access';
import { getProviderHost } from '../../ai/providerUrl';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useToast } from '../../components/ToastProvider';
import { useStorageWrite } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../localization/aiStrings';
import type { AiProvider } from '../../storage/models';
import { SPACING } from '../../styles/metrics';
import { ConsentSheet } from './ConsentSheet';
import { ProviderTest } from './ProviderTest';

export function ProviderCard({ provider }: { provider: AiProvider }) {
  const navigation = useNavigation();
  const strings = useStrings(aiStrings);
  const writeStorage = useStorageWrite();
  const showToast = useToast();
  const [isConsentOpen, setConsentOpen] = useState(false);
  const host = getProviderHost(provider.baseUrl) ?? '';

  function handleRevoke() {
    if (writeStorage(storage => revokeConsent(storage.ai))) {
      showToast({ message: strings.revoked });
    }
  }

  return (
    <>
      <RowGroup title={strings.provider} footnote={strings.privacyNote}>
        <Row
          title={provider.name}
          caption={provider.model}
          icon="server-outline"
          accent="violet"
          onPress={() => navigation.navigate('AiProvider')}
        />
        {provider.consentedHost === host ? (
          <Row
            title={strings.allowed}
            caption={host}
            icon="shield-checkmark-outline"
            accent="green"
            trailing={
              <Button
                label={strings.revoke}
                variant="plain"
                isCompact
                style={styles.action}
                onPress={handleRevoke}
              />
            }
          />
        ) : (
          <Row
            title={strings.notAllowed}
            caption={strings.notAllowedCaption}
            icon="shield-outline"
            accent="amber"
            trailing={
              <Button
                label={strings.allow}
                variant="plain"
                isCompact
                style={styles.action}
                onPress={() => setConsentOpen(true)}
              />
            }
          />
        )}
        <View style={styles.test}>
          {/* An outcome describes one address, model and key. */}
          <ProviderTest
            key={[provider.baseUrl, provider.model, provider.keyRef].join()}
            label={strings.test}
          />
        </View>
      </RowGroup>
      <ConsentSheet
        isOpen={isConsentOpen}
        host={host}
        confirmLabel={strings.allow}
        onClose={() => setConsentOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -SPACING.sm },
  test: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
