import type { CancelTimer } from '../services/Scheduler';
import { Store } from '../services/Store';
import type { FieldTraits } from '../services/TextProxy';
import type { HintId } from '../localization/hintStrings';
import type { KeyboardRuntime } from './KeyboardRuntime';
import type { PageId } from './layout/Layout';

const TYPING_TIMEOUT_MS = 1200;

export type PanelId =
  'candidates' | 'symbols' | 'emoji' | 'settings' | 'statistics';

export interface ViewState {
  page: PageId;
  panel: PanelId | null;
  hint: HintId | null;
  /** True shortly after a key press. */
  isTyping: boolean;
  /** True while the composition is shown enlarged, to set its caret. */
  isEditingComposition: boolean;
  /** The candidate that the user is asked whether to forget; -1 for none. */
  forgetIndex: number;
  /** True while the candidate panel lists only the words that can be forgotten. */
  showsLearnedWords: boolean;
}

function createInitialState({ kind }: FieldTraits): ViewState {
  return {
    page: kind === 'number' || kind === 'phone' ? 'numberPad' : 'letters',
    panel: null,
    hint: null,
    isTyping: false,
    isEditingComposition: false,
    forgetIndex: -1,
    showsLearnedWords: false,
  };
}

/** What the keyboard shows beyond the session's state. */
export class ViewController {
  readonly state: Store<ViewState>;
  private cancelTypingTimer: CancelTimer | null = null;

  constructor(private readonly runtime: KeyboardRuntime) {
    this.state = new Store(
      createInitialState(runtime.session.mode.getState().field),
    );
  }

  reset(): void {
    this.cancelTypingTimer?.();
    this.state.setState(
      createInitialState(this.runtime.session.mode.getState().field),
    );
  }

  /** A question about one candidate, and the views of a composition, do not outlive their subject. */
  handleCompositionChange(): void {
    this.state.setState({ forgetIndex: -1, showsLearnedWords: false });
    if (
      this.runtime.session.composition.getState().candidateKind !== 'conversion'
    ) {
      const { panel } = this.state.getState();
      this.state.setState({
        isEditingComposition: false,
        panel: panel === 'candidates' ? null : panel,
      });
    }
  }

  showPage(page: PageId): void {
    this.state.setState({ page });
  }

  openPanel(panel: PanelId): void {
    if (panel !== 'candidates') {
      this.runtime.session.commitComposition();
    }
    this.endSearch();
    this.runtime.tools?.closePanel();
    this.state.setState({ panel });
  }

  closePanel(): void {
    this.endSearch();
    this.state.setState({ panel: null, showsLearnedWords: false });
  }

  editComposition(caretIndex: number): void {
    this.runtime.session.setCompositionCaret(caretIndex);
    this.state.setState({
      isEditingComposition: true,
      panel: null,
      hint: null,
      showsLearnedWords: false,
    });
    this.markHintSeen('compositionCaret');
  }

  endCompositionEditing(): void {
    const { session } = this.runtime;
    session.setCompositionCaret(
      session.composition.getState().keyLabels.length,
    );
    this.state.setState({ isEditingComposition: false });
  }

  setForgetIndex(forgetIndex: number): void {
    this.state.setState({ forgetIndex });
  }

  toggleLearnedWords(): void {
    this.state.setState({
      showsLearnedWords: !this.state.getState().showsLearnedWords,
    });
  }

  notifyTyping(): void {
    this.cancelTypingTimer?.();
    this.cancelTypingTimer = this.runtime.services.scheduler.startTimer(
      () => this.state.setState({ isTyping: false }),
      TYPING_TIMEOUT_MS,
    );
    this.state.setState({ isTyping: true });
  }

  /** Shows the first of `hintIds` that the user has neither seen nor used. The app's live preview shows none. */
  offerHint(...hintIds: HintId[]): void {
    const { storage, session, tools, services } = this.runtime;
    const isSuppressed =
      tools === null ||
      session.mode.getState().field.isSecure ||
      services.host.getState().isScreenReaderEnabled;
    const hint = hintIds.find(
      id => !storage.settings.getState().dismissedHints.includes(id),
    );
    if (
      hint !== undefined &&
      !isSuppressed &&
      this.state.getState().hint === null
    ) {
      this.markHintSeen(hint);
      this.state.setState({ hint });
    }
  }

  markHintSeen(hintId: HintId): void {
    const { settings } = this.runtime.storage;
    const { dismissedHints } = settings.getState();
    if (!dismissedHints.includes(hintId)) {
      settings.updateSettings({ dismissedHints: [...dismissedHints, hintId] });
    }
  }

  dismissHint(): void {
    this.state.setState({ hint: null });
  }

  private endSearch(): void {
    if (this.runtime.session.mode.getState().searchText !== null) {
      this.runtime.session.endSearch();
    }
  }
}
