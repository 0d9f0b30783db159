import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { commonStrings } from '../../localization/commonStrings';
import { hintStrings } from '../../localization/hintStrings';
import { getSchemeName } from '../../localization/schemeNameStrings';
import type { Scheme } from '../../storage/models';
import { MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardIcon } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { useMode, useSurface, useViewState } from '../Surface';
import { usePalette } from '../usePalette';

export const NOTICE_HEIGHT = MIN_TARGET_SIZE;

interface Notice {
  text: string;
  isError: boolean;
  dismiss(): void;
}

/** A scheme that failed to open comes before a first-use hint. */
export function useNotice(): Notice | null {
  const { view } = useSurface();
  const { language } = useEnvironment();
  const hint = useViewState(state => state.hint);
  const failedScheme = useMode(mode => mode.failedScheme);
  const [dismissedScheme, setDismissedScheme] = useState<Scheme | null>(null);
  if (failedScheme !== null && failedScheme !== dismissedScheme) {
    return {
      text: barStrings[language].failedScheme(
        getSchemeName(failedScheme, language),
      ),
      isError: true,
      dismiss: () => setDismissedScheme(failedScheme),
    };
  }
  return hint === null
    ? null
    : {
        text: hintStrings[language][hint],
        isError: false,
        dismiss: () => view.dismissHint(),
      };
}

export function NoticeStrip({ text, isError, dismiss }: Notice) {
  const palette = usePalette();
  const strings = useStrings(commonStrings);
  useAnnouncement(text);
  const color = isError ? palette.errorText : palette.accentText;
  return (
    <View
      testID="keyboard-notice"
      style={[
        styles.strip,
        { backgroundColor: isError ? palette.panel : palette.accentTint },
      ]}
    >
      <KeyboardIcon
        name={isError ? 'alert-circle-outline' : 'bulb-outline'}
        size={17}
        color={color}
      />
      <KeyboardText
        size={13}
        color={color}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </KeyboardText>
      <KeyboardButton
        testID="keyboard-notice-dismiss"
        label={strings.close}
        icon="close"
        isIconOnly
        onPress={dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: NOTICE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
  },
  text: { flex: 1, marginLeft: 8, lineHeight: 16 },
});
