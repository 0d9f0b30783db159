import { ActivityIndicator, StyleSheet } from 'react-native';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/ToastProvider';
import { useAppServices } from '../../../hooks/useAppRuntime';
import { useColors } from '../../../hooks/useColors';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useStrings } from '../../../hooks/useStrings';
import { getLanguageName } from '../../../localization/languageNameStrings';
import { translationStrings } from '../../../localization/translationStrings';
import type { TranslationModelState } from '../../../storage/models';
import type { Accent } from '../../../styles/colors';
import { MIN_TARGET_SIZE } from '../../../styles/metrics';
import type { LanguageModels } from '../../../translation/LanguageModels';

const STATE_ACCENTS: Record<TranslationModelState, Accent> = {
  ready: 'green',
  downloading: 'amber',
  notDownloaded: 'blue',
  failed: 'red',
  unsupported: 'gray',
};

const SCRIPT_GLYPHS: Partial<Record<string, string>> = {
  'zh-Hans': '简',
  'zh-Hant': '繁',
};

interface LanguageRowProps {
  models: LanguageModels;
  tag: string;
  state: TranslationModelState;
}

export function LanguageRow({ models, tag, state }: LanguageRowProps) {
  const { platform } = useAppServices();
  const colors = useColors();
  const strings = useStrings(translationStrings);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const name = getLanguageName(tag, useEnvironment().language);

  async function handleRemove() {
    const isConfirmed = await requestConfirmation({
      title: strings.removeTitle(name),
      message: strings.removeMessage[platform],
      confirmLabel: strings.openSettings,
    });
    if (isConfirmed) {
      await models
        .removeLanguage(tag)
        .catch(() =>
          showToast({ message: strings.settingsUnavailable, tone: 'error' }),
        );
    }
  }

  const handleDownload = () => models.downloadLanguage(tag);
  const controls = {
    ready: (
      <IconButton
        icon="trash-outline"
        tone="secondary"
        label={strings.remove(name)}
        onPress={handleRemove}
      />
    ),
    downloading: (
      <ActivityIndicator color={colors.primaryText} style={styles.spinner} />
    ),
    notDownloaded: (
      <IconButton
        icon="cloud-download-outline"
        label={strings.download(name)}
        onPress={handleDownload}
      />
    ),
    failed: (
      <IconButton
        icon="refresh"
        label={strings.retry(name)}
        onPress={handleDownload}
      />
    ),
    unsupported: undefined,
  };

  return (
    <Row
      title={name}
      caption={strings.states[state]}
      glyph={SCRIPT_GLYPHS[tag] ?? tag.toUpperCase()}
      accent={STATE_ACCENTS[state]}
      trailing={controls[state]}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET_SIZE } });
