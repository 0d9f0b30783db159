import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { KeyboardPreview } from '../../components/KeyboardPreview';
import { Notice } from '../../components/Notice';
import { PushedScreen } from '../../components/PushedScreen';
import { ReorderableList } from '../../components/ReorderableList';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useUpdateSettings } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { toolsStrings } from '../../localization/toolsStrings';
import { MAX_SHORTCUT_COUNT } from '../../storage/settings';
import { SPACING } from '../../styles/metrics';
import { useShortcuts, type Shortcut } from './useShortcuts';

export function ShortcutBarScreen() {
  const strings = useStrings(toolsStrings);
  const updateSettings = useUpdateSettings();
  const { selectedShortcuts, builtinShortcuts, presetShortcuts } =
    useShortcuts();
  const isFull = selectedShortcuts.length >= MAX_SHORTCUT_COUNT;

  const saveShortcuts = (shortcuts: readonly Shortcut[]) =>
    updateSettings({ shortcutActions: shortcuts.map(({ action }) => action) });

  const renderAvailable = (title: string, shortcuts: readonly Shortcut[]) => {
    const availableShortcuts = shortcuts.filter(
      shortcut => !selectedShortcuts.includes(shortcut),
    );
    return (
      availableShortcuts.length > 0 && (
        <RowGroup title={title}>
          {availableShortcuts.map(shortcut => (
            <Row
              key={shortcut.action}
              {...shortcut.tile}
              title={shortcut.name}
              trailing={
                <IconButton
                  icon="add-circle"
                  size={26}
                  label={strings.addShortcut(shortcut.name)}
                  isDisabled={isFull}
                  onPress={() =>
                    saveShortcuts([...selectedShortcuts, shortcut])
                  }
                />
              }
            />
          ))}
        </RowGroup>
      )
    );
  };

  return (
    <PushedScreen title={strings.shortcutBar} preview={<KeyboardPreview />}>
      <View style={styles.selection}>
        <SectionTitle
          title={`${strings.selectedShortcuts} · ${strings.shortcutCount(selectedShortcuts.length, MAX_SHORTCUT_COUNT)}`}
        />
        {selectedShortcuts.length === 0 ? (
          <Notice tone="info" message={strings.noShortcuts} />
        ) : (
          <ReorderableList
            items={selectedShortcuts}
            getKey={shortcut => shortcut.action}
            getLabel={shortcut => shortcut.name}
            onReorder={saveShortcuts}
            renderItem={shortcut => (
              <Row
                {...shortcut.tile}
                title={shortcut.name}
                trailing={
                  <IconButton
                    icon="remove-circle-outline"
                    size={24}
                    tone="error"
                    label={strings.removeShortcut(shortcut.name)}
                    onPress={() =>
                      saveShortcuts(
                        selectedShortcuts.filter(other => other !== shortcut),
                      )
                    }
                  />
                }
              />
            )}
          />
        )}
      </View>
      {isFull && <Notice tone="info" message={strings.shortcutLimit} />}
      {renderAvailable(strings.availableShortcuts, builtinShortcuts)}
      {renderAvailable(strings.availablePresets, presetShortcuts)}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  selection: { gap: SPACING.sm },
});
