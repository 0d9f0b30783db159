import type { StyleProp, ViewStyle } from 'react-native';

/** A transparent system button that covers the drawn globe key: a tap switches keyboards, a long press lists them. */
export interface GlobeControlProps {
  accessibilityLabel: string;
  style: StyleProp<ViewStyle>;
}

/** `UIPasteControl` on iOS, an explicit button on Android: the only code that reads the system clipboard. */
export interface PasteControlProps {
  /** iOS shows the system's own label instead. */
  label: string;
  backgroundColor: string;
  foregroundColor: string;
  /** At least 44 × 36 points, or the iOS control is blank. */
  style: StyleProp<ViewStyle>;
  /** `text` is empty when the clipboard holds no text or a sensitive clip. */
  onPaste(text: string): void;
}
