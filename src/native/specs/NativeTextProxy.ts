import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type FieldSnapshot = {
  /** Changes when another field gets the focus and when the keyboard hides. */
  fieldId: number;
  /** The `editId` of the last edit that the host received before this snapshot. */
  lastEditId: number;
  before: string;
  selected: string;
  after: string;
  traits: {
    kind: 'text' | 'email' | 'url' | 'number' | 'phone';
    returnKey: 'newline' | 'send' | 'search' | 'go' | 'next' | 'done';
    capitalization: 'none' | 'sentences' | 'words' | 'characters';
    isSecure: boolean;
    allowsLearning: boolean;
    allowsCorrection: boolean;
  };
};

/** The host discards an edit whose `fieldId` is not the focused field's, so that no text reaches another field. */
export interface Spec extends TurboModule {
  /** Emits the current snapshot, then one on each field change and after each burst of edits or text changes. */
  startObserving(): void;
  insertText(fieldId: number, editId: number, text: string): void;
  deleteBackward(fieldId: number, editId: number): void;
  moveCaret(fieldId: number, editId: number, offset: number): void;
  performReturn(fieldId: number, editId: number): void;
  readonly onSnapshot: CodegenTypes.EventEmitter<FieldSnapshot>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TextProxyModule');
