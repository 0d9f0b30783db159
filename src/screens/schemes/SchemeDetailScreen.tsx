import { useNavigation } from '@react-navigation/native';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { KeyboardPreview } from '../../components/KeyboardPreview';
import { PushedScreen } from '../../components/PushedScreen';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedRow } from '../../components/SegmentedRow';
import { useToast } from '../../components/ToastProvider';
import { useSchemes } from '../../hooks/useAppState';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { getSchemeName } from '../../localization/schemeNameStrings';
import { schemesStrings } from '../../localization/schemesStrings';
import type { ScreenProps } from '../../navigation/routes';
import type { Scheme } from '../../storage/models';
import { useSchemeImport } from './import/useSchemeImport';
import { getSchemeCapabilities } from './schemeCapabilities';
import { SchemeCard } from './SchemeCard';
import { SchemeTypingOptions } from './SchemeTypingOptions';
import { useSchemeUpdate } from './useSchemeUpdate';

function SchemeLinks({ scheme }: { scheme: Scheme }) {
  const navigation = useNavigation();
  const strings = useStrings(schemesStrings);
  const updateScheme = useSchemeUpdate(scheme);
  const { layoutIds } = getSchemeCapabilities(scheme);
  const hasLayoutChoice = layoutIds.length > 1;
  return (
    <RowGroup>
      {hasLayoutChoice && (
        <SegmentedRow
          icon="apps-outline"
          title={strings.layout}
          value={scheme.layoutId}
          options={layoutIds.map(value => ({
            value,
            label: strings.layouts[value],
          }))}
          onChange={layoutId => updateScheme({ layoutId })}
        />
      )}
      {scheme.kind === 'chord' && (
        <Row
          icon="git-merge-outline"
          accent="violet"
          title={strings.chordMappings}
          onPress={() => navigation.navigate('ChordMappings')}
        />
      )}
      <Row
        icon="create-outline"
        accent="pink"
        title={strings.editKeys}
        value={hasLayoutChoice ? undefined : strings.layouts[scheme.layoutId]}
        onPress={() =>
          navigation.navigate('LayoutEditor', {
            schemeId: scheme.id,
            layoutId: scheme.layoutId,
          })
        }
      />
      <Row
        icon="book-outline"
        accent="green"
        title={strings.dictionary}
        onPress={() =>
          navigation.navigate('Dictionary', { schemeId: scheme.id })
        }
      />
    </RowGroup>
  );
}

function DeleteSchemeRow({ scheme }: { scheme: Scheme }) {
  const navigation = useNavigation();
  const strings = useStrings(schemesStrings);
  const common = useStrings(commonStrings);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { deleteScheme } = useSchemeImport();

  const handlePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: strings.deleteTitle(scheme.name),
      message: strings.deleteMessage,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      deleteScheme(scheme);
      navigation.goBack();
    } catch {
      showToast({ message: strings.deleteFailed, tone: 'error' });
    }
  };

  return (
    <RowGroup>
      <Row
        isDestructive
        icon="trash-outline"
        title={strings.deleteScheme}
        onPress={handlePress}
      />
    </RowGroup>
  );
}

export function SchemeDetailScreen({ route }: ScreenProps<'SchemeDetail'>) {
  const { language } = useEnvironment();
  const scheme = useSchemes().find(({ id }) => id === route.params.schemeId);
  // A deleted scheme's screen stays mounted until its closing transition ends.
  if (!scheme) {
    return null;
  }
  return (
    <PushedScreen
      title={getSchemeName(scheme, language)}
      preview={<KeyboardPreview schemeId={scheme.id} />}
    >
      <SchemeCard scheme={scheme} />
      <SchemeLinks scheme={scheme} />
      <SchemeTypingOptions scheme={scheme} />
      {scheme.source === 'imported' && <DeleteSchemeRow scheme={scheme} />}
    </PushedScreen>
  );
}
