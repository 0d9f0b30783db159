import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/TabScreen';
import { useSettings } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { appearanceStrings } from '../../localization/appearanceStrings';
import { navigationStrings } from '../../localization/navigationStrings';
import { toolsStrings } from '../../localization/toolsStrings';
import { MAX_SHORTCUT_COUNT } from '../../storage/settings';
import { useShortcuts } from './useShortcuts';

export function ToolsScreen() {
  const { navigate } = useNavigation();
  const strings = useStrings(toolsStrings);
  const appearance = useStrings(appearanceStrings);
  const { tabs } = useStrings(navigationStrings);
  const { bufferTools, timedInsert, timedIntervalSec } = useSettings();
  const { selectedShortcuts } = useShortcuts();
  return (
    <TabScreen title={tabs.Tools}>
      <RowGroup title={strings.keyboardSection}>
        <Row
          icon="color-palette-outline"
          accent="pink"
          title={appearance.title}
          caption={appearance.summary}
          onPress={() => navigate('Appearance')}
        />
        <Row
          icon="flash-outline"
          accent="amber"
          title={strings.shortcutBar}
          value={strings.shortcutCount(
            selectedShortcuts.length,
            MAX_SHORTCUT_COUNT,
          )}
          onPress={() => navigate('ShortcutBar')}
        />
      </RowGroup>
      <RowGroup title={strings.bufferSection}>
        <Row
          icon="layers-outline"
          title={strings.bufferTools}
          value={strings.enabledCount(
            bufferTools.filter(tool => tool.enabled).length,
          )}
          onPress={() => navigate('BufferTools')}
        />
        <Row
          icon="timer-outline"
          accent="violet"
          title={strings.timedInsertion}
          value={timedInsert ? strings.seconds(timedIntervalSec) : strings.off}
          onPress={() => navigate('TimedInsertion')}
        />
        <Row
          icon="language-outline"
          accent="cyan"
          title={strings.translation}
          caption={strings.translationCaption}
          onPress={() => navigate('Translation')}
        />
      </RowGroup>
      <RowGroup title={strings.dataSection}>
        <Row
          icon="clipboard-outline"
          accent="amber"
          title={strings.clipboardHistory}
          onPress={() => navigate('ClipboardHistory')}
        />
        <Row
          icon="chatbox-ellipses-outline"
          title={strings.userPhrases}
          onPress={() => navigate('UserPhrases')}
        />
        <Row
          icon="school-outline"
          accent="violet"
          title={strings.learnedWords}
          onPress={() => navigate('LearnedWords')}
        />
        <Row
          icon="archive-outline"
          accent="green"
          title={strings.backup}
          onPress={() => navigate('Backup')}
        />
      </RowGroup>
    </TabScreen>
  );
}
