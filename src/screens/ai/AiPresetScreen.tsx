import { joiResolver } from '@hookform/resolvers/joi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { PushedScreen } from '../../components/PushedScreen';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import { usePresets } from '../../hooks/useAppState';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStorageWrite } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { aiStrings } from '../../localization/aiStrings';
import { commonStrings } from '../../localization/commonStrings';
import {
  getPresetInstruction,
  getPresetName,
} from '../../localization/presetStrings';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../storage/createId';
import {
  MAX_PRESET_INSTRUCTION_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from '../../storage/limits';
import type { AppStorage } from '../../storage/repositories';
import { presetSchema, type PresetInput } from './formSchemas';
import { useFieldErrorFormat } from './useFieldErrorFormat';

function deletePresetAndShortcut({ ai, settings }: AppStorage, id: string) {
  ai.deletePreset(id);
  const { shortcutActions } = settings.getState();
  settings.updateSettings({
    shortcutActions: shortcutActions.filter(
      action => action !== `preset:${id}`,
    ),
  });
}

export function AiPresetScreen({ route }: ScreenProps<'AiPreset'>) {
  const strings = useStrings(aiStrings);
  const common = useStrings(commonStrings);
  const { language } = useEnvironment();
  const writeStorage = useStorageWrite();
  const requestConfirmation = useConfirmation();
  const formatError = useFieldErrorFormat();
  const presets = usePresets();
  const [preset] = useState(() =>
    presets.find(({ id }) => id === route.params.presetId),
  );
  const initial: PresetInput = {
    name: preset ? getPresetName(preset, language) : '',
    instruction: preset ? getPresetInstruction(preset, language) : '',
  };
  const { control, formState, handleSubmit } = useForm<PresetInput>({
    defaultValues: initial,
    resolver: joiResolver(presetSchema),
  });
  const goBackWithoutGuard = useUnsavedChangesGuard(formState.isDirty);
  const [presetId] = useState(() => preset?.id ?? createId());

  function handleSave(input: PresetInput) {
    // An unedited field of a starter preset stays null, so it keeps following the system language.
    const getValue = (field: keyof PresetInput) =>
      preset && input[field] === initial[field] ? preset[field] : input[field];
    const edited = {
      id: presetId,
      name: getValue('name'),
      instruction: getValue('instruction'),
    };
    if (writeStorage(storage => storage.ai.savePreset(edited))) {
      goBackWithoutGuard();
    }
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: strings.deletePresetTitle(initial.name),
      message: strings.deletePresetMessage,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (
      isConfirmed &&
      writeStorage(storage => deletePresetAndShortcut(storage, presetId))
    ) {
      goBackWithoutGuard();
    }
  }

  return (
    <PushedScreen
      title={preset ? strings.editPreset : strings.newPreset}
      footer={<Button label={common.save} onPress={handleSubmit(handleSave)} />}
    >
      <Card>
        <TextField
          control={control}
          formatError={formatError}
          name="name"
          label={strings.name}
          placeholder={strings.presetNamePlaceholder}
          maxCount={MAX_PRESET_NAME_LENGTH}
        />
        <TextField
          control={control}
          formatError={formatError}
          name="instruction"
          label={strings.instruction}
          hint={strings.instructionHint}
          maxCount={MAX_PRESET_INSTRUCTION_LENGTH}
          multiline
        />
      </Card>
      {preset && (
        <RowGroup>
          <Row
            title={strings.deletePreset}
            icon="trash-outline"
            isDestructive
            onPress={handleDelete}
          />
        </RowGroup>
      )}
    </PushedScreen>
  );
}
