import { useCallback, useMemo, useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { KeyboardPreview } from '../../../components/KeyboardPreview';
import { PushedScreen } from '../../../components/PushedScreen';
import { ScreenInset } from '../../../components/ScreenInset';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../components/ToastProvider';
import { getChordScheme } from '../../../engine/chord/chordSchemes';
import { createChordTable } from '../../../engine/chord/ChordTable';
import type { Chord } from '../../../engine/chord/listSchemeChords';
import { useSettings } from '../../../hooks/useAppState';
import { useStorageWrite, useStoredData } from '../../../hooks/useStoredData';
import { useStrings } from '../../../hooks/useStrings';
import { chordStrings } from '../../../localization/chordStrings';
import { createId } from '../../../storage/createId';
import type { ChordMapping } from '../../../storage/models';
import type { AppStorage } from '../../../storage/repositories';
import { ChordChart } from './ChordChart';
import { ChordList } from './ChordList';
import { ChordSheet } from './ChordSheet';

const VIEW_IDS = ['chart', 'mappings'] as const;
const EMPTY_CHORD: Chord = { keys: [], output: '' };

interface Editor {
  /** Differs for each opening, so that the form starts afresh. */
  key: string;
  /** The id that the saved mapping gets: an existing one's, or a new one. */
  mappingId: string;
  chord: Chord;
  isOpen: boolean;
}

export function ChordMappingsScreen() {
  const strings = useStrings(chordStrings);
  const writeStorage = useStorageWrite();
  const showToast = useToast();
  const scheme = getChordScheme(useSettings().chordSchemeId);
  const schemeTable = useMemo(() => createChordTable(scheme.id, []), [scheme]);
  const mappings = useStoredData(
    useCallback(
      (storage: AppStorage) => storage.chordMappings.listMappings(scheme.id),
      [scheme],
    ),
  );
  const [viewId, setViewId] = useState<(typeof VIEW_IDS)[number]>('chart');
  const [editor, setEditor] = useState<Editor | null>(null);

  const saveMapping = (mapping: ChordMapping) =>
    writeStorage(storage => storage.chordMappings.saveMapping(mapping));
  const closeEditor = () =>
    setEditor(current => current && { ...current, isOpen: false });

  function openEditor(chord: Chord | ChordMapping) {
    const key = createId();
    setEditor({
      key,
      mappingId: 'id' in chord ? chord.id : key,
      chord,
      isOpen: true,
    });
  }

  function saveChord(id: string, chord: Chord) {
    if (saveMapping({ ...chord, id, schemeId: scheme.id })) {
      closeEditor();
      setViewId('mappings');
    }
  }

  function deleteMapping(mapping: ChordMapping) {
    if (
      writeStorage(storage => storage.chordMappings.deleteMapping(mapping.id))
    ) {
      showToast({
        message: strings.deleted,
        onUndo: () => saveMapping(mapping),
      });
    }
  }

  return (
    <PushedScreen
      title={strings.title}
      action={
        <IconButton
          icon="add"
          size={26}
          label={strings.addMapping}
          onPress={() => openEditor(EMPTY_CHORD)}
        />
      }
      isScrollable={false}
      preview={viewId === 'chart' && <KeyboardPreview schemeId="chord" />}
    >
      <ScreenInset>
        <SegmentedControl
          label={strings.view}
          options={VIEW_IDS.map(id => ({ value: id, label: strings[id] }))}
          value={viewId}
          isFullWidth
          onChange={id => setViewId(id)}
        />
      </ScreenInset>
      {viewId === 'chart' ? (
        <ChordChart scheme={scheme} />
      ) : (
        <ChordList
          scheme={scheme}
          mappings={mappings}
          onAdd={() => openEditor(EMPTY_CHORD)}
          onEdit={openEditor}
          onDelete={deleteMapping}
        />
      )}
      {editor && (
        <ChordSheet
          key={editor.key}
          isOpen={editor.isOpen}
          chord={editor.chord}
          otherChords={mappings.filter(({ id }) => id !== editor.mappingId)}
          schemeTable={schemeTable}
          onSave={chord => saveChord(editor.mappingId, chord)}
          onClose={closeEditor}
        />
      )}
    </PushedScreen>
  );
}
