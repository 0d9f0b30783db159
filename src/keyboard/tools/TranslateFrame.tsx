import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { getLanguageName } from '../../localization/languageNameStrings';
import { toolStrings } from '../../localization/toolStrings';
import type { LanguagePair } from '../../services/Translator';
import {
  replaceLanguage,
  swapLanguages,
  TRANSLATION_LANGUAGES,
} from '../../translation/languages';
import { KeyboardButton } from '../components/KeyboardButton';
import { PanelFrame } from '../components/PanelFrame';
import { useSetting } from '../useSetting';
import { ButtonGrid } from './ButtonGrid';
import { useTools } from './useTools';

/** A panel whose header is the language pair picker. */
export function TranslateFrame({ children }: { children: ReactNode }) {
  const tools = useTools();
  const strings = useStrings(toolStrings);
  const { language } = useEnvironment();
  const pair = useSetting('translationPair');
  const [openSide, setOpenSide] = useState<keyof LanguagePair | null>(null);

  if (openSide !== null) {
    return (
      <PanelFrame
        testID="tool-panel"
        title={strings.chooseLanguage[openSide]}
        onClose={() => setOpenSide(null)}
      >
        <ButtonGrid
          buttons={TRANSLATION_LANGUAGES.map(tag => ({
            testID: `language-${tag}`,
            label: getLanguageName(tag, language),
            isSelected: tag === pair[openSide],
            onPress() {
              setOpenSide(null);
              tools.selectPair(replaceLanguage(pair, openSide, tag));
            },
          }))}
        />
      </PanelFrame>
    );
  }

  const sourceName = getLanguageName(pair.source, language);
  const targetName = getLanguageName(pair.target, language);
  return (
    <PanelFrame
      testID="tool-panel"
      onClose={() => tools.closePanel()}
      headerContent={
        <View style={styles.picker}>
          <KeyboardButton
            testID="pair-source"
            label={sourceName}
            aria-label={strings.sourceLanguage(sourceName)}
            variant="tinted"
            style={styles.side}
            onPress={() => setOpenSide('source')}
          />
          <KeyboardButton
            testID="pair-swap"
            label={strings.swap}
            icon="swap-horizontal"
            isIconOnly
            onPress={() => tools.selectPair(swapLanguages(pair))}
          />
          <KeyboardButton
            testID="pair-target"
            label={targetName}
            aria-label={strings.targetLanguage(targetName)}
            variant="tinted"
            style={styles.side}
            onPress={() => setOpenSide('target')}
          />
        </View>
      }
    >
      {children}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, flexDirection: 'row', paddingTop: 4, paddingRight: 3 },
  side: { flexGrow: 1, flexShrink: 1 },
});
