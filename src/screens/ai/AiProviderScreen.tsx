import { joiResolver } from '@hookform/resolvers/joi';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  deleteProvider,
  isSameHost,
  saveProvider,
  type ProviderInput,
} from '../../ai/providerCredentials';
import { getProviderHost } from '../../ai/providerUrl';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { Notice } from '../../components/Notice';
import { PushedScreen } from '../../components/PushedScreen';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { useAppServices, useAppStorage } from '../../hooks/useAppRuntime';
import { useReloadStoredData } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { aiStrings } from '../../localization/aiStrings';
import { commonStrings } from '../../localization/commonStrings';
import { createProviderSchema, MAX_PROVIDER_NAME_LENGTH } from './formSchemas';
import { FullAccessNotice } from './FullAccessNotice';
import { ProviderTest } from './ProviderTest';
import { useFieldErrorFormat } from './useFieldErrorFormat';
import { useProvider } from './useProvider';

const SAVED_KEY_PLACEHOLDER = '••••••••••••';

export function AiProviderScreen() {
  const strings = useStrings(aiStrings);
  const common = useStrings(commonStrings);
  const provider = useProvider();
  const providerStorage = {
    repository: useAppStorage().ai,
    keychain: useAppServices().keychain,
  };
  const reloadStoredData = useReloadStoredData();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const formatError = useFieldErrorFormat();
  const [editCount, setEditCount] = useState(0);
  const { control, formState, handleSubmit, reset } = useForm<ProviderInput>({
    defaultValues: {
      name: provider?.name ?? '',
      baseUrl: provider?.baseUrl ?? '',
      model: provider?.model ?? '',
      apiKey: '',
    },
    resolver: joiResolver(createProviderSchema(provider)),
  });
  const goBackWithoutGuard = useUnsavedChangesGuard(formState.isDirty);
  const baseUrl = useWatch({ control, name: 'baseUrl' }).trim();
  const hasSavedKey = isSameHost(provider, baseUrl);
  const isHostChanged =
    provider !== null && !hasSavedKey && getProviderHost(baseUrl) !== null;

  async function submitForm(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit(async input => {
      try {
        await saveProvider(providerStorage, input);
        reloadStoredData();
        reset({ ...input, apiKey: '' });
        isSaved = true;
      } catch {
        showToast({ message: strings.providerSaveFailed, tone: 'error' });
      }
    })();
    return isSaved;
  }

  async function handleSave() {
    if (await submitForm()) {
      goBackWithoutGuard();
    }
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: strings.deleteProviderTitle,
      message: strings.deleteProviderMessage,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteProvider(providerStorage).then(goBackWithoutGuard, () =>
        showToast({ message: strings.providerDeleteFailed, tone: 'error' }),
      );
    }
  }

  const literalFieldProps = {
    control,
    formatError,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
    onChangeText: () => setEditCount(count => count + 1),
  } as const;

  return (
    <PushedScreen
      title={strings.provider}
      footer={
        <Button
          label={common.save}
          isBusy={formState.isSubmitting}
          onPress={handleSave}
        />
      }
    >
      <FullAccessNotice />
      <Card>
        <TextField
          control={control}
          formatError={formatError}
          name="name"
          label={strings.name}
          placeholder={strings.namePlaceholder}
          maxCount={MAX_PROVIDER_NAME_LENGTH}
        />
        <TextField
          {...literalFieldProps}
          name="baseUrl"
          label={strings.baseUrl}
          hint={strings.baseUrlHint}
          placeholder="https://api.example.com/v1"
          inputMode="url"
        />
        {isHostChanged && (
          <Notice tone="warning" message={strings.hostChanged} />
        )}
        <TextField
          {...literalFieldProps}
          name="model"
          label={strings.model}
          hint={strings.modelHint}
        />
        <TextField
          {...literalFieldProps}
          name="apiKey"
          label={strings.apiKey}
          hint={hasSavedKey ? strings.savedKeyHint : strings.apiKeyHint}
          placeholder={hasSavedKey ? SAVED_KEY_PLACEHOLDER : undefined}
          isSecret
        />
        {/* An edit discards the outcome, which described the previous values. */}
        <ProviderTest
          key={editCount}
          label={formState.isDirty ? strings.saveAndTest : strings.test}
          prepareTest={submitForm}
        />
      </Card>
      {provider !== null && (
        <RowGroup>
          <Row
            title={strings.deleteProvider}
            icon="trash-outline"
            isDestructive
            onPress={handleDelete}
          />
        </RowGroup>
      )}
    </PushedScreen>
  );
}
