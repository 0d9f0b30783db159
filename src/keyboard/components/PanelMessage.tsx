import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../../styles/keyboardMetrics';
import { usePalette } from '../usePalette';
import { KeyboardIcon, type IconName } from './KeyboardIcon';
import { KeyboardText } from './KeyboardText';

interface PanelMessageProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  detail?: string;
  isError?: boolean;
  /** Buttons, in a row under the text. */
  children?: ReactNode;
}

/** An empty, error or explanation state, centred in a panel. */
export function PanelMessage({
  icon,
  title,
  detail,
  isError = false,
  children,
}: PanelMessageProps) {
  const palette = usePalette();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role={isError ? 'alert' : undefined} style={styles.message}>
        <View
          style={[
            styles.tile,
            {
              backgroundColor: isError ? palette.panelFill : palette.accentTint,
            },
          ]}
        >
          <KeyboardIcon
            name={icon}
            color={isError ? palette.errorText : palette.accentText}
          />
        </View>
        <View style={styles.texts}>
          <KeyboardText weight="600">{title}</KeyboardText>
          {detail !== undefined && (
            <KeyboardText
              size={13}
              color={palette.secondaryText}
              style={styles.detail}
            >
              {detail}
            </KeyboardText>
          )}
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingBottom: 10,
  },
  message: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
  texts: { flexShrink: 1, gap: 3 },
  detail: { lineHeight: 18 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
