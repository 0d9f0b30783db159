import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useStrings } from '../../hooks/useStrings';
import { schemesStrings } from '../../localization/schemesStrings';
import { FUZZY_PAIRS, type FuzzyPair, type Scheme } from '../../storage/models';
import { SPACING } from '../../styles/metrics';
import { getSchemeCapabilities } from './schemeCapabilities';
import { useSchemeUpdate } from './useSchemeUpdate';

const SWITCHES = [
  { name: 'autoCommitUnique', icon: 'flash-outline', accent: 'amber' },
  { name: 'zLookup', icon: 'search', accent: 'cyan' },
  { name: 'correctsTypos', icon: 'color-wand-outline', accent: 'violet' },
] as const;

export function SchemeTypingOptions({ scheme }: { scheme: Scheme }) {
  const strings = useStrings(schemesStrings);
  const updateScheme = useSchemeUpdate(scheme);
  const { optionNames } = getSchemeCapabilities(scheme);
  const switches = SWITCHES.filter(({ name }) => optionNames.includes(name));

  const toggleFuzzyPair = (pair: FuzzyPair) =>
    updateScheme({
      fuzzyPairs: scheme.fuzzyPairs.includes(pair)
        ? scheme.fuzzyPairs.filter(other => other !== pair)
        : [...scheme.fuzzyPairs, pair],
    });

  return (
    <>
      {switches.length > 0 && (
        <RowGroup>
          {switches.map(({ name, ...tile }) => (
            <SwitchRow
              key={name}
              {...tile}
              title={strings[name]}
              caption={strings[`${name}Caption`]}
              value={scheme[name]}
              onValueChange={value => updateScheme({ [name]: value })}
            />
          ))}
        </RowGroup>
      )}
      {optionNames.includes('fuzzyPairs') && (
        <Card title={strings.fuzzyTitle}>
          <View style={styles.chips}>
            {FUZZY_PAIRS.map(pair => (
              <Chip
                key={pair}
                label={pair.replace('-', ' = ')}
                isSelected={scheme.fuzzyPairs.includes(pair)}
                onPress={() => toggleFuzzyPair(pair)}
                style={styles.chip}
              />
            ))}
          </View>
          <AppText variant="caption" tone="secondary">
            {strings.fuzzyCaption}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexBasis: '30%', flexGrow: 1 },
});
