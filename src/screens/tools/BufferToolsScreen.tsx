import { Footnote } from '../../components/Footnote';
import type { TileAppearance } from '../../components/IconTile';
import { KeyboardPreview } from '../../components/KeyboardPreview';
import { PushedScreen } from '../../components/PushedScreen';
import { ReorderableList } from '../../components/ReorderableList';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUpdateSettings } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { toolsStrings } from '../../localization/toolsStrings';
import type { BufferToolId } from '../../storage/settings';

const TOOL_TILES: Record<BufferToolId, TileAppearance> = {
  translate: { icon: 'language-outline', accent: 'cyan' },
  ai: { icon: 'sparkles-outline', accent: 'violet' },
  clipboard: { icon: 'clipboard-outline', accent: 'amber' },
  importField: { icon: 'enter-outline', accent: 'green' },
};

export function BufferToolsScreen() {
  const strings = useStrings(toolsStrings);
  const descriptions = strings.bufferToolDescriptions;
  const { bufferTools } = useSettings();
  const updateSettings = useUpdateSettings();

  const setToolEnabled = (id: BufferToolId, enabled: boolean) =>
    updateSettings({
      bufferTools: bufferTools.map(tool =>
        tool.id === id ? { id, enabled } : tool,
      ),
    });

  return (
    <PushedScreen
      title={strings.bufferTools}
      preview={<KeyboardPreview showsBuffer />}
    >
      <ReorderableList
        items={bufferTools}
        getKey={tool => tool.id}
        getLabel={tool => descriptions[tool.id].name}
        onReorder={reorderedTools =>
          updateSettings({ bufferTools: reorderedTools })
        }
        renderItem={({ id, enabled }) => (
          <SwitchRow
            {...TOOL_TILES[id]}
            title={descriptions[id].name}
            caption={descriptions[id].caption}
            value={enabled}
            onValueChange={value => setToolEnabled(id, value)}
          />
        )}
      />
      <Footnote>{strings.bufferToolsHint}</Footnote>
    </PushedScreen>
  );
}
