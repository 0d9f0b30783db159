import { KeyboardPreview } from '../../components/KeyboardPreview';
import { PushedScreen } from '../../components/PushedScreen';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedRow } from '../../components/SegmentedRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUpdateSettings } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { PetFigure } from '../../keyboard/pets/PetFigure';
import { appearanceStrings } from '../../localization/appearanceStrings';
import { petStrings } from '../../localization/petStrings';
import { PET_IDS, THEME_IDS } from '../../storage/settings';
import { ChoiceGrid } from './ChoiceGrid';
import { ThemeSwatch } from './ThemeSwatch';

const HEIGHTS = ['small', 'medium', 'large'] as const;
const SIDES = ['off', 'left', 'right'] as const;

export function AppearanceScreen() {
  const strings = useStrings(appearanceStrings);
  const pets = useStrings(petStrings);
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <PushedScreen title={strings.title} preview={<KeyboardPreview />}>
      <ChoiceGrid
        title={strings.theme}
        caption={strings.themeCaption}
        ids={THEME_IDS}
        names={strings.themes}
        columnCount={3}
        selectedId={settings.theme}
        renderPicture={themeId => <ThemeSwatch themeId={themeId} />}
        onSelect={theme => updateSettings({ theme })}
      />
      <ChoiceGrid
        isRound
        title={strings.pet}
        caption={strings.petCaption}
        ids={PET_IDS}
        names={pets.names}
        columnCount={4}
        selectedId={settings.pet}
        renderPicture={petId => (
          <PetFigure petId={petId} state="idle" size={52} />
        )}
        onSelect={pet => updateSettings({ pet })}
      />
      <RowGroup>
        <SegmentedRow
          icon="resize-outline"
          accent="violet"
          title={strings.height}
          value={settings.keyboardHeight}
          options={HEIGHTS.map(value => ({
            value,
            label: strings.heights[value],
          }))}
          onChange={keyboardHeight => updateSettings({ keyboardHeight })}
        />
        <SegmentedRow
          icon="hand-left-outline"
          accent="amber"
          title={strings.oneHanded}
          value={settings.oneHandedSide}
          options={SIDES.map(value => ({ value, label: strings.sides[value] }))}
          onChange={oneHandedSide => updateSettings({ oneHandedSide })}
        />
        <SwitchRow
          icon="volume-medium-outline"
          accent="cyan"
          title={strings.keySound}
          value={settings.keySound}
          onValueChange={keySound => updateSettings({ keySound })}
        />
      </RowGroup>
    </PushedScreen>
  );
}
