import html2canvas from 'html2canvas-pro';
import { Pressable, StyleSheet, Text } from 'react-native';
import type {
  ImageExporter,
  ImageSharer,
} from '../../src/services/ImageExporter';
import type { ReadableStore } from '../../src/services/Store';
import type {
  GlobeControlProps,
  PasteControlProps,
} from '../../src/services/SystemControls';
import type { SetupStatus, SystemSetup } from '../../src/services/SystemSetup';
import type { PreviewControls, SystemEvent } from '../preview/controls';
import { downloadFile } from './browserFiles';
import type { MemoryKeyboardHost } from './MemoryKeyboardHost';

const CAPTURE_SCALE = 3;

/** The system's own controls, settings and photo library, driven by `controls` and reported to `logEvent`. */
export function createSystemStandIns(
  controls: ReadableStore<PreviewControls>,
  host: MemoryKeyboardHost,
  logEvent: (event: SystemEvent) => void,
) {
  function GlobeControl({ accessibilityLabel, style }: GlobeControlProps) {
    return (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        style={style}
        onPress={() => host.switchToNextKeyboard()}
      />
    );
  }

  function PasteControl({
    label,
    backgroundColor,
    foregroundColor,
    style,
    onPaste,
  }: PasteControlProps) {
    function pasteText(): void {
      logEvent('readClipboard');
      onPaste(controls.getState().clipboardText);
    }
    return (
      <Pressable
        role="button"
        testID="paste-control"
        style={[styles.pasteControl, { backgroundColor }, style]}
        onPress={pasteText}
      >
        <Text style={[styles.pasteLabel, { color: foregroundColor }]}>
          {label}
        </Text>
      </Pressable>
    );
  }

  function getSetupStatus(): SetupStatus {
    const { keyboardEnabled, isFullAccessConfirmed, platform } =
      controls.getState();
    const { hasFullAccess, isVisible } = host.getState();
    const fullAccess = hasFullAccess ? 'on' : 'off';
    return {
      keyboardEnabled,
      keyboardSelected:
        keyboardEnabled !== 'on' || isVisible || platform === 'android'
          ? keyboardEnabled
          : 'unconfirmed',
      fullAccess:
        isFullAccessConfirmed || platform === 'android'
          ? fullAccess
          : 'unconfirmed',
    };
  }

  const systemSetup: SystemSetup = {
    getStatus: async () => getSetupStatus(),
    openKeyboardSettings: async () => logEvent('openKeyboardSettings'),
    openAppSettings: async () => logEvent('openAppSettings'),
    showKeyboardPicker: () => logEvent('showKeyboardPicker'),
    subscribeToChange(listener) {
      const subscriptions = [
        controls.subscribe(listener),
        host.subscribe(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };

  const imageExporter: ImageExporter = {
    async captureView(view) {
      // In react-native-web a View's ref is its DOM element.
      const canvas = await html2canvas(view as unknown as HTMLElement, {
        scale: CAPTURE_SCALE,
        backgroundColor: null,
        logging: false,
      });
      return canvas.toDataURL('image/png');
    },
    async saveToPhotos(imageUri) {
      if (!controls.getState().hasPhotoPermission) {
        return 'permissionDenied';
      }
      downloadFile(imageUri, 'tuiqiao-card.png');
      logEvent('savePhoto');
      return 'saved';
    },
  };

  const imageSharer: ImageSharer = {
    shareImage: async () => logEvent('shareImage'),
  };

  let switchCount = 0;
  host.requests.subscribe(() => {
    if (host.requests.getState().switchCount > switchCount) {
      switchCount += 1;
      logEvent('switchKeyboard');
    }
  });

  return {
    GlobeControl,
    PasteControl,
    systemSetup,
    imageExporter,
    imageSharer,
  };
}

const styles = StyleSheet.create({
  pasteControl: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  pasteLabel: { fontSize: 15, fontWeight: '600' },
});
