import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { TileAppearance } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { panelStrings } from '../../localization/panelStrings';
import { getSchemeName } from '../../localization/schemeNameStrings';
import { schemesStrings } from '../../localization/schemesStrings';
import type { Scheme } from '../../storage/models';
import { SPACING } from '../../styles/metrics';
import { getSchemeType, type SchemeType } from './schemeCapabilities';
import { useSchemeUpdate } from './useSchemeUpdate';

interface SchemeAppearance extends TileAppearance {
  /** The keys that type 你好. */
  sampleKeys?: string;
}

const APPEARANCES: Record<SchemeType, SchemeAppearance> = {
  pinyin: { accent: 'blue', sampleKeys: 'nihao' },
  t9: { accent: 'cyan', sampleKeys: '64426' },
  doublePinyin: {
    accent: 'violet',
    sampleKeys: 'nihk',
  },
  wubi86: { accent: 'amber', sampleKeys: 'wqvb' },
  wubiPinyin: { accent: 'pink', sampleKeys: 'wqvb / nihao' },
  english: { accent: 'green' },
  chord: { accent: 'violet' },
  phonetic: { icon: 'cube-outline', accent: 'cyan' },
  table: { icon: 'grid-outline', accent: 'amber' },
};

interface SchemeCardProps {
  scheme: Scheme;
  onPress?(): void;
}

export function SchemeCard({ scheme, onPress }: SchemeCardProps) {
  const { language } = useEnvironment();
  const strings = useStrings(schemesStrings);
  const { schemeGlyphs } = useStrings(panelStrings);
  const updateScheme = useSchemeUpdate(scheme);
  const name = getSchemeName(scheme, language);
  const type = getSchemeType(scheme);
  const { sampleKeys, ...tile } = APPEARANCES[type];
  const entryCount = scheme.importDetails?.entryCount;
  const captionParts = [
    strings.types[type],
    sampleKeys && `${sampleKeys}\u00A0→\u00A0你\u2060好`,
    entryCount && strings.entryCount(entryCount.toLocaleString(language)),
  ];
  return (
    <Card isPadded={false} style={styles.card}>
      <Row
        {...tile}
        glyph={
          scheme.kind === 'imported' ? undefined : schemeGlyphs[scheme.kind]
        }
        title={name}
        titleLineCount={2}
        badge={strings.sources[scheme.source]}
        caption={captionParts.filter(Boolean).join(' · ')}
        onPress={onPress}
        trailing={
          <Switch
            label={name}
            value={scheme.active}
            onValueChange={active => updateScheme({ active })}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
