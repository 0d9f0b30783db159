/** The colours of one keyboard theme in one colour scheme. */
export interface KeyboardPalette {
  background: string;
  key: string;
  functionKey: string;
  keyShadow: string;
  text: string;
  secondaryText: string;
  /** The Buffer and the panels that take the keys' area. */
  panel: string;
  /** Blocks and controls on a panel. */
  panelFill: string;
  separator: string;
  accentFill: string;
  onAccentFill: string;
  accentText: string;
  accentTint: string;
  resultFill: string;
  resultText: string;
  errorText: string;
}
