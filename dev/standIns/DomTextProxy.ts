import { Emitter, type Unsubscribe } from '../../src/services/Emitter';
import { Store } from '../../src/services/Store';
import type {
  Capitalization,
  FieldKind,
  FieldTraits,
  ReturnKeyKind,
  TextContext,
  TextProxy,
  TextProxyEvent,
} from '../../src/services/TextProxy';
import { PLAIN_FIELD_TRAITS } from '../../src/session/MemoryTextProxy';
import { getLastGrapheme } from '../../src/text/graphemes';

export type FieldElement = HTMLInputElement | HTMLTextAreaElement;

const FIELD_KINDS: Record<string, FieldKind | undefined> = {
  email: 'email',
  url: 'url',
  numeric: 'number',
  decimal: 'number',
  tel: 'phone',
};

const RETURN_KEYS: readonly ReturnKeyKind[] = [
  'send',
  'search',
  'go',
  'next',
  'done',
];
const CAPITALIZATIONS: readonly Capitalization[] = [
  'none',
  'words',
  'characters',
];

export function isFieldElement(
  target: EventTarget | null,
): target is FieldElement {
  return (
    target instanceof HTMLTextAreaElement ||
    (target instanceof HTMLInputElement && target.selectionStart !== null)
  );
}

function readTraits(field: FieldElement): FieldTraits {
  const kind =
    FIELD_KINDS[field.inputMode] ?? FIELD_KINDS[field.type] ?? 'text';
  const isSecure = field.type === 'password';
  const defaultReturnKey =
    field instanceof HTMLTextAreaElement ? 'newline' : 'done';
  return {
    kind,
    returnKey:
      RETURN_KEYS.find(key => key === field.enterKeyHint) ?? defaultReturnKey,
    capitalization:
      CAPITALIZATIONS.find(value => value === field.autocapitalize) ??
      'sentences',
    isSecure,
    allowsLearning: !isSecure,
    allowsCorrection: !isSecure && field.getAttribute('autocorrect') !== 'off',
  };
}

/** The page's focused `input` or `textarea`, as a phone's keyboard sees it. */
export class DomTextProxy implements TextProxy {
  readonly focus = new Store<{ field: FieldElement | null }>({ field: null });
  private traits = PLAIN_FIELD_TRAITS;
  private knownContext = '';
  private readonly emitter = new Emitter<TextProxyEvent>();

  /** Adopts the focused element and reports edits that this proxy did not make. */
  synchronize(): void {
    const field = isFieldElement(document.activeElement)
      ? document.activeElement
      : null;
    const traits = field ? readTraits(field) : this.traits;
    if (field !== this.field || traits.isSecure !== this.traits.isSecure) {
      this.traits = traits;
      this.focus.setState({ field });
      this.emitEvent('fieldChange');
    } else if (this.knownContext !== JSON.stringify(this.getContext())) {
      this.emitEvent('textChange');
    }
  }

  /** As on iOS, an inserted line break is a press of Return, so that a browser test notices one. */
  insertText(text: string): void {
    const { before, selected } = this.getContext();
    const isReturn = text.includes('\n') && this.traits.returnKey !== 'newline';
    this.replaceRange(
      isReturn ? text.replaceAll('\n', '') : text,
      before.length,
      before.length + selected.length,
    );
    if (isReturn) {
      this.field?.dispatchEvent(
        new KeyboardEvent('keydown', {
          key: 'Enter',
          bubbles: true,
          cancelable: true,
        }),
      );
    }
  }

  deleteBackward(): void {
    const { before, selected } = this.getContext();
    const startIndex =
      before.length - (selected === '' ? getLastGrapheme(before).length : 0);
    this.replaceRange('', startIndex, before.length + selected.length);
  }

  moveCaret(offset: number): void {
    const caretIndex = Math.max(0, this.getContext().before.length + offset);
    this.field?.setSelectionRange(caretIndex, caretIndex);
    this.knownContext = JSON.stringify(this.getContext());
  }

  performReturn(): void {
    this.insertText('\n');
  }

  getContext(): TextContext {
    const text = this.field?.value ?? '';
    const startIndex = this.field?.selectionStart ?? 0;
    const endIndex = this.field?.selectionEnd ?? 0;
    return {
      before: text.slice(0, startIndex),
      selected: text.slice(startIndex, endIndex),
      after: text.slice(endIndex),
    };
  }

  getTraits(): FieldTraits {
    return this.traits;
  }

  subscribe(listener: (event: TextProxyEvent) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  private get field(): FieldElement | null {
    return this.focus.getState().field;
  }

  private replaceRange(
    text: string,
    startIndex: number,
    endIndex: number,
  ): void {
    this.field?.setRangeText(text, startIndex, endIndex, 'end');
    this.knownContext = JSON.stringify(this.getContext());
    this.field?.dispatchEvent(new InputEvent('input', { bubbles: true }));
  }

  private emitEvent(event: TextProxyEvent): void {
    this.knownContext = JSON.stringify(this.getContext());
    this.emitter.emit(event);
  }
}
