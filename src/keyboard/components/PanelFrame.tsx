import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { PANEL_MARGIN, PANEL_RADIUS } from '../../styles/keyboardMetrics';
import { usePalette } from '../usePalette';
import { KeyboardButton } from './KeyboardButton';
import { KeyboardText } from './KeyboardText';

interface PanelFrameProps {
  title?: string;
  /** Controls at the trailing end of the header. */
  headerContent?: ReactNode;
  /** Adds the header, which starts with a Back button. */
  onClose?(): void;
  testID?: string;
  children: ReactNode;
}

/** The card of a panel that fills the keys' area. */
export function PanelFrame({
  title,
  headerContent,
  onClose,
  testID,
  children,
}: PanelFrameProps) {
  const palette = usePalette();
  const strings = useStrings(commonStrings);
  return (
    <View
      testID={testID}
      onAccessibilityEscape={onClose}
      style={[styles.card, { backgroundColor: palette.panel }]}
    >
      {onClose && (
        <View style={styles.header}>
          <KeyboardButton
            testID="panel-close"
            label={strings.back}
            icon="chevron-back"
            isIconOnly
            onPress={onClose}
          />
          {title !== undefined && (
            <KeyboardText
              role="heading"
              weight="600"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </KeyboardText>
          )}
          {headerContent}
        </View>
      )}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: PANEL_MARGIN,
    marginTop: 2,
    marginBottom: PANEL_MARGIN,
    borderRadius: PANEL_RADIUS,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  title: { flex: 1 },
  body: { flex: 1 },
});
