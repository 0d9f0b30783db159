import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  useAppServices,
  useAppStorage,
  useLexicons,
} from '../hooks/useAppRuntime';
import { useSchemes, useSettings } from '../hooks/useAppState';
import { useColors } from '../hooks/useColors';
import { useEnvironment } from '../hooks/useEnvironment';
import { useStore } from '../hooks/useStore';
import { useStrings } from '../hooks/useStrings';
import { createPreviewRuntime } from '../keyboard/createPreviewRuntime';
import { Keyboard } from '../keyboard/Keyboard';
import { KeyboardProvider } from '../keyboard/KeyboardProvider';
import { keyboardPreviewStrings } from '../localization/keyboardPreviewStrings';
import type { MemoryTextProxy } from '../session/MemoryTextProxy';
import type { LayoutKey } from '../storage/models';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Below this window height the preview takes the landscape key height, so that the settings keep some room. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 640;

/** The line shows only the end of the text, where the typing happens. */
const VISIBLE_TEXT_PATTERN = /[^]{0,16}$/u;

interface KeyboardPreviewProps {
  /** Defaults to the keyboard's current scheme. */
  schemeId?: string;
  /** Unsaved keys that replace the stored custom layout. */
  customKeys?: readonly LayoutKey[];
  /** Opens the Buffer, for the settings that change it. */
  showsBuffer?: boolean;
}

function PreviewField({ textProxy }: { textProxy: MemoryTextProxy }) {
  const strings = useStrings(keyboardPreviewStrings);
  const text = useStore(textProxy.content, () => textProxy.getText());
  return (
    <View style={styles.field}>
      <AppText
        testID="preview-text"
        variant={text === '' ? 'caption' : 'body'}
        tone={text === '' ? 'secondary' : 'text'}
        numberOfLines={1}
        style={styles.text}
      >
        {text === ''
          ? strings.placeholder
          : VISIBLE_TEXT_PATTERN.exec(text)?.[0].replaceAll('\n', ' ')}
      </AppText>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={strings.clear}
          onPress={() => textProxy.setText('')}
        />
      )}
    </View>
  );
}

/** The real keyboard, typing into a line of its own and following the settings as they change. */
export function KeyboardPreview({
  schemeId,
  customKeys,
  showsBuffer,
}: KeyboardPreviewProps) {
  const services = useAppServices();
  const storage = useAppStorage();
  const lexicons = useLexicons();
  const settings = useSettings();
  const schemes = useSchemes();
  const environment = useEnvironment();
  const colors = useColors();
  const isLandscape =
    useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const [width, setWidth] = useState(0);
  const { runtime, host, textProxy } = useMemo(
    () => createPreviewRuntime(services, storage, lexicons, schemeId),
    [services, storage, lexicons, schemeId],
  );

  useLayoutEffect(
    () => host.setState({ ...environment, width, isLandscape }),
    [host, environment, width, isLandscape],
  );

  // `schemes` is a dependency because the session reads the schemes' options when it starts.
  useLayoutEffect(() => {
    runtime.storage.settings.updateSettings({
      ...settings,
      currentSchemeId: schemeId ?? settings.currentSchemeId,
    });
    runtime.session.start();
    if (showsBuffer) {
      runtime.session.openBuffer();
    }
    return () => runtime.session.end();
  }, [runtime, settings, schemes, schemeId, showsBuffer]);

  return (
    <View
      testID="keyboard-preview"
      style={[
        styles.card,
        { backgroundColor: colors.card, boxShadow: colors.cardShadow },
      ]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {!(showsBuffer && isLandscape) && <PreviewField textProxy={textProxy} />}
      {width > 0 && (
        <KeyboardProvider runtime={runtime}>
          <Keyboard customKeys={customKeys} />
        </KeyboardProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, overflow: 'hidden' },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TARGET_SIZE,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1 },
});
