import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { useBottomInset } from '../hooks/useListContentStyle';
import { useStrings } from '../hooks/useStrings';
import { componentStrings } from '../localization/componentStrings';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A preview that takes more of the window than this starts collapsed. */
const MAX_HEIGHT_FRACTION = 0.6;
/** On a narrower screen the keyboard needs the whole width. */
const MIN_INSET_WIDTH = 336;
const HANDLE_HEIGHT = 24;
const HANDLE_SLOP = (MIN_TARGET_SIZE - HANDLE_HEIGHT) / 2;

interface PreviewDockProps {
  /** True in landscape, where the dock has a column of its own. */
  isBesideContent: boolean;
  children: ReactNode;
}

/** Pins the live keyboard, and lets the user collapse it when it covers the settings. */
export function PreviewDock({ isBesideContent, children }: PreviewDockProps) {
  const colors = useColors();
  const strings = useStrings(componentStrings);
  const frame = useSafeAreaFrame();
  const maxHeight = frame.height * MAX_HEIGHT_FRACTION;
  const paddingHorizontal = frame.width < MIN_INSET_WIDTH ? 0 : SPACING.sm;
  const paddingBottom = Math.max(useBottomInset(), SPACING.sm);
  const [isExpanded, setIsExpanded] = useState(true);
  const [hasUserChosen, setHasUserChosen] = useState(false);

  if (isBesideContent) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.column}
        contentContainerStyle={[styles.columnContent, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    );
  }
  return (
    <View
      style={[
        styles.dock,
        {
          paddingHorizontal,
          paddingBottom,
          backgroundColor: colors.page,
          boxShadow: colors.dockShadow,
        },
      ]}
    >
      <Touchable
        aria-label={strings.keyboardPreview}
        aria-expanded={isExpanded}
        hitSlop={HANDLE_SLOP}
        style={[styles.handle, !isExpanded && styles.collapsedHandle]}
        onPress={() => {
          setHasUserChosen(true);
          setIsExpanded(!isExpanded);
        }}
      >
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-up'}
          size={18}
          color={isExpanded ? colors.secondaryText : colors.primaryText}
        />
        {!isExpanded && (
          <AppText
            variant="label"
            tone="primary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {strings.keyboardPreview}
          </AppText>
        )}
      </Touchable>
      {isExpanded && (
        <View
          onLayout={event =>
            setIsExpanded(
              hasUserChosen || event.nativeEvent.layout.height <= maxHeight,
            )
          }
        >
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  columnContent: { paddingTop: SPACING.xs, paddingRight: SPACING.md },
  dock: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: HANDLE_HEIGHT,
  },
  collapsedHandle: { minHeight: MIN_TARGET_SIZE, marginBottom: -SPACING.sm },
});
