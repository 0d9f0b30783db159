import { useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { Footnote } from '../../../components/Footnote';
import { KeyboardPreview } from '../../../components/KeyboardPreview';
import { Notice } from '../../../components/Notice';
import { PushedScreen } from '../../../components/PushedScreen';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useToast } from '../../../components/ToastProvider';
import { useStorageWrite, useStoredData } from '../../../hooks/useStoredData';
import { useStrings } from '../../../hooks/useStrings';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { buildLayout } from '../../../keyboard/layout/buildLayout';
import type { VariantName } from '../../../keyboard/layout/Layout';
import { commonStrings } from '../../../localization/commonStrings';
import { layoutEditorStrings } from '../../../localization/layoutEditorStrings';
import { schemesStrings } from '../../../localization/schemesStrings';
import type { ScreenProps } from '../../../navigation/routes';
import type { KeyContent } from '../../../storage/keyContentSchema';
import type { LayoutKey } from '../../../storage/models';
import type { AppStorage } from '../../../storage/repositories';
import { KeyGrid } from './KeyGrid';
import { KeySheet } from './KeySheet';
import {
  areLayoutsEqual,
  findMissingOutputs,
  setCustomKey,
} from './layoutRules';

interface KeySelection {
  key: LayoutKey;
  /** Distinguishes two selections of one key, so that each gets a fresh form. */
  sequenceNumber: number;
}

function getContent({ label, output, swipeOutput }: KeyContent): KeyContent {
  return { label, output, swipeOutput };
}

export function LayoutEditorScreen({ route }: ScreenProps<'LayoutEditor'>) {
  const { schemeId, layoutId } = route.params;
  const strings = useStrings(layoutEditorStrings);
  const common = useStrings(commonStrings);
  const { layouts } = useStrings(schemesStrings);
  const writeStorage = useStorageWrite();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const savedKeys = useStoredData(
    useCallback(
      (storage: AppStorage) => storage.layouts.getCustomKeys(layoutId),
      [layoutId],
    ),
  );
  const [draftKeys, setDraftKeys] = useState<LayoutKey[] | null>(null);
  const [selection, setSelection] = useState<KeySelection | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const customKeys = draftKeys ?? savedKeys;
  const isDirty = !areLayoutsEqual(customKeys, savedKeys);
  const missingOutputs = findMissingOutputs(layoutId, customKeys);
  const variants: VariantName[] = schemeId === 'english' ? [] : ['chinese'];
  const defaultLayout = buildLayout(layoutId, { variants });
  const getDefaultContent = ({ row, col }: LayoutKey) =>
    getContent(defaultLayout.rows[row][col]);
  useUnsavedChangesGuard(isDirty);

  const saveKeys = (keys: readonly LayoutKey[]) => {
    if (
      writeStorage(storage => storage.layouts.saveCustomKeys(layoutId, keys))
    ) {
      setDraftKeys(null);
      showToast({ message: strings.saved });
    }
  };

  const resetLayout = async () => {
    const isConfirmed = await requestConfirmation({
      title: strings.resetTitle,
      message: strings.resetMessage,
      confirmLabel: strings.resetConfirm,
      isDestructive: true,
    });
    if (isConfirmed) {
      saveKeys([]);
    }
  };

  return (
    <PushedScreen
      title={strings.title}
      preview={<KeyboardPreview schemeId={schemeId} customKeys={customKeys} />}
      action={
        <Button
          isCompact
          variant="plain"
          label={common.save}
          isDisabled={!isDirty || missingOutputs.length > 0}
          onPress={() => saveKeys(customKeys)}
        />
      }
    >
      {missingOutputs.length > 0 && (
        <Notice
          tone="warning"
          title={strings.missingTitle}
          message={strings.missingKeys(missingOutputs.join(', '))}
        />
      )}
      <KeyGrid
        layout={buildLayout(layoutId, { variants, customKeys })}
        defaultLayout={defaultLayout}
        customKeys={customKeys}
        onSelectKey={key => {
          setSelection({
            key,
            sequenceNumber: (selection?.sequenceNumber ?? 0) + 1,
          });
          setIsSheetOpen(true);
        }}
      />
      <Footnote>{strings.instruction(layouts[layoutId])}</Footnote>
      {customKeys.length + savedKeys.length > 0 && (
        <RowGroup>
          <Row
            isDestructive
            icon="refresh"
            title={strings.reset}
            onPress={resetLayout}
          />
        </RowGroup>
      )}
      {selection && (
        <KeySheet
          key={selection.sequenceNumber}
          isOpen={isSheetOpen}
          content={getContent(selection.key)}
          defaultContent={getDefaultContent(selection.key)}
          onClose={() => setIsSheetOpen(false)}
          onApply={content => {
            const key = { ...selection.key, ...content };
            setDraftKeys(setCustomKey(customKeys, key, getDefaultContent(key)));
            setIsSheetOpen(false);
          }}
        />
      )}
    </PushedScreen>
  );
}
