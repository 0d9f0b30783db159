import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import type { StatisticsSummary } from '../../statistics/summarizeStatistics';
import type { Scheme } from '../../storage/models';
import type { PetId, ThemeId } from '../../storage/settings';
import { KEYBOARD_THEMES } from '../../styles/keyboardThemes';
import { PetFigure } from '../pets/PetFigure';
import { FixedText } from './FixedText';
import { useStatisticsFormat } from './useStatisticsFormat';
import { WeekBars } from './WeekBars';

export const CARD_WIDTH = 320;
export const CARD_HEIGHT = 400;
const CORNER_RADIUS = 22;
const PET_SIZE = 52;
const PADDING = 20;
const RIPPLE_RADII = [60, 104, 156];
/** A longer figure gets the smaller size. */
const MAX_LARGE_FIGURE_LENGTH = 6;

interface StatisticsCardProps {
  /** Over the last week, with at least one count. */
  summary: StatisticsSummary;
  schemes: readonly Scheme[];
  theme: ThemeId;
  pet: PetId;
  /** Of the card on screen. The exported image always has the full size. */
  scale: number;
  /** The view to export. */
  ref: Ref<View>;
}

/** The shareable card, in the light colours of the user's theme whatever the system's appearance. */
export function StatisticsCard({
  summary,
  schemes,
  theme,
  pet,
  scale,
  ref,
}: StatisticsCardProps) {
  const { strings, formatCount, formatDate, formatScheme } =
    useStatisticsFormat();
  const { appName } = useStrings(commonStrings);
  const palette = KEYBOARD_THEMES[theme].light;
  const color = palette.onAccentFill;
  const { today, totalCount, streakDayCount, schemeShares } = summary;
  const count = today.characterCount || totalCount;
  const heading =
    today.characterCount > 0 ? strings.cardToday : strings.cardTotal;
  const figure = formatCount(count);
  const facts = [
    [strings.total, formatCount(totalCount)],
    [strings.streak, strings.dayCount(streakDayCount)],
    [strings.mostUsed, formatScheme(schemeShares[0].schemeId, schemes)],
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={[
        `${heading} ${figure} ${strings.characterUnit(count)}`,
        ...facts.map(fact => fact.join(' ')),
      ].join(', ')}
      testID="statistics-card"
      style={[
        styles.frame,
        {
          width: CARD_WIDTH * scale,
          height: CARD_HEIGHT * scale,
          borderRadius: CORNER_RADIUS * scale,
        },
      ]}
    >
      <View aria-hidden style={{ transform: [{ scale }] }}>
        <View
          ref={ref}
          collapsable={false}
          style={[styles.card, { backgroundColor: palette.accentFill }]}
        >
          <Svg width={CARD_WIDTH} height={CARD_HEIGHT} style={styles.ripples}>
            <G fill={color} fillOpacity={0.07}>
              {RIPPLE_RADII.map(radius => (
                <Circle
                  key={radius}
                  cx={CARD_WIDTH - PADDING - PET_SIZE / 2}
                  cy={PADDING + PET_SIZE / 2}
                  r={radius}
                />
              ))}
            </G>
          </Svg>
          <View style={styles.header}>
            <View style={styles.headings}>
              <FixedText size={12} weight="500" color={color}>
                {formatDate(today.date, {
                  year: 'numeric',
                  month: 'long',
                  day: 'numeric',
                })}
              </FixedText>
              <FixedText size={19} weight="700" color={color}>
                {heading}
              </FixedText>
            </View>
            <PetFigure petId={pet} state="ready" size={PET_SIZE} />
          </View>
          <View style={styles.figureLine}>
            <FixedText
              size={figure.length > MAX_LARGE_FIGURE_LENGTH ? 34 : 54}
              weight="800"
              color={color}
              style={styles.figure}
            >
              {figure}
            </FixedText>
            <FixedText size={15} weight="600" color={color}>
              {strings.characterUnit(count)}
            </FixedText>
          </View>
          <View style={[styles.sheet, { backgroundColor: palette.panel }]}>
            <WeekBars days={summary.days} palette={palette} />
            <View style={[styles.facts, { borderColor: palette.separator }]}>
              {facts.map(([label, value], index) => (
                <View
                  key={label}
                  style={index === facts.length - 1 && styles.lastFact}
                >
                  <FixedText size={10} color={palette.secondaryText}>
                    {label}
                  </FixedText>
                  <FixedText size={14} weight="700" color={palette.text}>
                    {value}
                  </FixedText>
                </View>
              ))}
            </View>
          </View>
          <View style={styles.footer}>
            <FixedText size={13} weight="800" color={color}>
              {appName}
            </FixedText>
            <FixedText size={12} color={color}>
              {strings.cardTagline}
            </FixedText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  card: {
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    padding: PADDING,
    paddingBottom: 0,
  },
  ripples: { position: 'absolute', left: 0, top: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  headings: { flex: 1, gap: 4 },
  figureLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    marginBottom: 14,
  },
  figure: { lineHeight: 66, letterSpacing: -1 },
  sheet: { flex: 1, gap: 10, padding: 16, paddingBottom: 14, borderRadius: 16 },
  facts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 12,
    paddingTop: 10,
    borderTopWidth: 1,
  },
  lastFact: { flexShrink: 1 },
  footer: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
