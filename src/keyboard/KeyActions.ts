import { createChordTable, type ChordTable } from '../engine/chord/ChordTable';
import { SEPARATOR_KEY } from '../engine/InputEngine';
import type { KeySoundKind } from '../services/Feedback';
import type { KeyboardRuntime } from './KeyboardRuntime';
import { isSeparatorKey } from './keys/isSeparatorKey';
import { isOutputKey, type Key } from './layout/Layout';
import type { KeyEvent, TapEvent } from './touch/KeyEvent';
import { typeSymbol } from './typeSymbol';
import type { KeyboardFeedback } from './useFeedback';
import type { ViewController } from './ViewController';

const DOUBLE_TAP_INTERVAL_MS = 350;
/** Keeps the candidates after the highlighted one visible during a drag. */
const CANDIDATE_LOOKAHEAD_COUNT = 6;

function getKeySound(key: Key): KeySoundKind {
  if (key.type === 'delete') {
    return 'delete';
  }
  return isOutputKey(key) ? 'character' : 'modifier';
}

/** Carries out the events of the keys, whether a touch or a screen reader caused them. */
export class KeyActions {
  private lastShiftTapTime = -Infinity;
  private chordTable: ChordTable | null = null;

  constructor(
    private readonly runtime: KeyboardRuntime,
    private readonly view: ViewController,
    private readonly feedback: KeyboardFeedback,
  ) {}

  /** The app may have changed the chord mappings since the last session. */
  reset(): void {
    this.chordTable = null;
  }

  getChordTable(): ChordTable {
    const { settings, chordMappings } = this.runtime.storage;
    const { chordSchemeId } = settings.getState();
    this.chordTable ??= createChordTable(
      chordSchemeId,
      chordMappings.listMappings(chordSchemeId),
    );
    return this.chordTable;
  }

  handleEvent(event: KeyEvent): void {
    const { session } = this.runtime;
    switch (event.type) {
      case 'touchDown':
        this.feedback.playKeyPress(getKeySound(event.key));
        return this.view.notifyTyping();
      case 'tap':
        return this.tapKey(event);
      case 'swipe':
      case 'alternate':
        this.view.markHintSeen(
          event.type === 'swipe' ? 'swipeSymbol' : 'longPress',
        );
        return typeSymbol(session, event.text);
      case 'longPress':
        this.feedback.playHaptic('selection');
        return event.key.type === 'language'
          ? this.view.openPanel('settings')
          : undefined;
      case 'capsLock':
        return session.setShift('locked');
      case 'deleteRepeat':
        return this.repeatDelete();
      case 'spaceStep':
        return this.stepSpace(event.direction);
      case 'spaceDragEnd':
        return this.endSpaceDrag();
      case 'chord':
        return this.typeChord(event.keys);
      case 'slideUp':
      case 'slideDown':
        this.feedback.playHaptic('selection');
        this.view.markHintSeen('bufferSlide');
        return event.type === 'slideUp'
          ? session.openBuffer()
          : session.closeBuffer();
      case 'pinch':
        this.feedback.playHaptic('selection');
        this.view.markHintSeen('pinchImport');
        return session.importField();
    }
  }

  selectCandidate(index: number): void {
    const { session } = this.runtime;
    if (index > 0 && session.mode.getState().isComposing) {
      this.view.offerHint('spaceCandidates');
    }
    session.selectCandidate(index);
  }

  private tapKey({
    key,
    touchOffset,
    returnBehavior,
    isShiftHeld,
  }: TapEvent): void {
    const { session } = this.runtime;
    const mode = session.mode.getState();
    if (key.type !== 'shift') {
      this.lastShiftTapTime = -Infinity;
    }
    if (isSeparatorKey(key, mode)) {
      return session.typeCharacter(SEPARATOR_KEY);
    }
    switch (key.type) {
      case 'character':
        if (isShiftHeld && mode.shift === 'off') {
          session.setShift('once');
        }
        return session.typeCharacter(key.output, touchOffset);
      case 'text':
        return typeSymbol(session, key.output);
      case 'space':
        return session.typeSpace();
      case 'delete':
        return session.deleteBackward();
      case 'return':
        return session.pressReturn(returnBehavior);
      case 'shift':
        return this.tapShift();
      case 'language':
        return session.toggleEnglish();
      case 'clear':
        return session.clearComposition();
      case 'emoji':
      case 'symbols':
        return this.view.openPanel(key.type);
      case 'numbers':
        if (mode.scheme.kind !== 'chord') {
          this.view.offerHint('swipeSymbol', 'longPress');
        }
        return this.view.showPage(key.type);
      case 'letters':
      case 'numberPad':
        return this.view.showPage(key.type);
    }
  }

  private tapShift(): void {
    const { session, services } = this.runtime;
    const time = services.scheduler.getTime();
    const { shift } = session.mode.getState();
    if (
      shift !== 'locked' &&
      time - this.lastShiftTapTime <= DOUBLE_TAP_INTERVAL_MS
    ) {
      session.setShift('locked');
    } else {
      session.setShift(shift === 'off' ? 'once' : 'off');
    }
    this.lastShiftTapTime = shift === 'locked' ? -Infinity : time;
  }

  private repeatDelete(): void {
    const { session } = this.runtime;
    this.view.offerHint(
      session.mode.getState().isComposing ? 'compositionCaret' : 'spaceCaret',
    );
    session.deleteBackward({ isRepeat: true });
  }

  private stepSpace(direction: number): void {
    const { session } = this.runtime;
    this.feedback.playHaptic('selection');
    if (!session.mode.getState().isComposing) {
      return session.moveCaret(direction);
    }
    const index = session.composition.getState().highlightedIndex + direction;
    session.loadCandidates(index + CANDIDATE_LOOKAHEAD_COUNT);
    if (
      index >= 0 &&
      index < session.composition.getState().candidates.length
    ) {
      session.highlightCandidate(index);
    }
  }

  private endSpaceDrag(): void {
    const { session } = this.runtime;
    const { isComposing } = session.mode.getState();
    this.view.markHintSeen(isComposing ? 'spaceCandidates' : 'spaceCaret');
    if (isComposing) {
      session.typeSpace();
    }
  }

  private typeChord(keys: readonly string[]): void {
    const output = this.getChordTable().resolveChord(keys);
    if (output === null) {
      this.feedback.playHaptic('failure');
    } else {
      this.runtime.session.typeChord(output);
    }
  }
}
