import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { TileAppearance } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { getSchemeName } from '../../localization/schemeNameStrings';
import { schemesStrings } from '../../localization/schemesStrings';
import type { Scheme } from '../../storage/models';
import { SPACING } from '../../styles/metrics';
import { getSchemeType, type SchemeType } from './schemeCapabilities';
import { useSchemeUpdate } from './useSchemeUpdate';

interface SchemeAppearance extends TileAppearance {
  traditionalGlyph?: string;
  /** The keys that type 你好. */
  sampleKeys?: string;
}

const APPEARANCES: Record<SchemeType, SchemeAppearance> = {
  pinyin: { glyph: '拼', accent: 'blue', sampleKeys: 'nihao' },
  t9: { glyph: '九', accent: 'cyan', sampleKeys: '64426' },
  doublePinyin: {
    glyph: '双',
    traditionalGlyph: '雙',
    accent: 'violet',
    sampleKeys: 'nihk',
  },
  wubi86: { glyph: '五', accent: 'amber', sampleKeys: 'wqvb' },
  wubiPinyin: { glyph: '混', accent: 'pink', sampleKeys: 'wqvb / nihao' },
  english: { glyph: 'En', accent: 'green' },
  chord: { glyph: '并', traditionalGlyph: '並', accent: 'violet' },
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
  const updateScheme = useSchemeUpdate(scheme);
  const name = getSchemeName(scheme, language);
  const type = getSchemeType(scheme);
  const { sampleKeys, traditionalGlyph, ...tile } = APPEARANCES[type];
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
        glyph={(language === 'zh-Hant' && traditionalGlyph) || tile.glyph}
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
