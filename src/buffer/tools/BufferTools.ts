import { checkAiAccess, grantConsent } from '../../ai/access';
import { requestCompletion, type AiServices } from '../../ai/requestCompletion';
import { getPresetInstruction } from '../../localization/presetStrings';
import type { HostState } from '../../services/KeyboardHost';
import { Store, type ReadableStore } from '../../services/Store';
import type { LanguagePair, Translator } from '../../services/Translator';
import type { ClipEntry } from '../../storage/models';
import type { Repositories } from '../../storage/repositories';
import {
  getPairState,
  requestTranslation,
} from '../../translation/requestTranslation';
import type { BufferController } from '../BufferController';
import { isResultBlock, joinBlocks, type Draft } from '../draft/blocks';
import { ClipboardTool } from './ClipboardTool';
import {
  usesSelection,
  type ToolFailure,
  type ToolJob,
  type ToolPanelState,
  type ToolState,
} from './toolState';

interface BufferToolsOptions extends AiServices {
  buffer: BufferController;
  storage: Pick<Repositories, 'ai' | 'clipboard' | 'settings'>;
  host: ReadableStore<HostState>;
  translator: Translator;
}

const PANEL_STATUSES: Partial<
  Record<ToolPanelState['kind'], ToolState['status']>
> = {
  progress: 'waiting',
  failure: 'failed',
};

/** The state machine of the tool panel: translation, AI presets and the clipboard. */
export class BufferTools {
  private readonly store = new Store<ToolState>({
    panel: null,
    status: 'idle',
  });
  readonly state: ReadableStore<ToolState> = this.store;
  readonly clipboard: ClipboardTool;
  private readonly buffer: BufferController;
  private lastDraft: Draft;
  /** Aborted whenever the panel changes, which cancels its request and drops a late reply. */
  private panelLifetime = new AbortController();

  constructor(private readonly options: BufferToolsOptions) {
    const { buffer, storage } = options;
    this.buffer = buffer;
    this.lastDraft = buffer.state.getState().draft;
    this.clipboard = new ClipboardTool(storage.clipboard, buffer.editor);
    buffer.state.subscribe(() => this.handleBufferChange());
  }

  /** Translates the selected blocks. With none selected, it preselects and waits for `runJob`. */
  openTranslate(): Promise<void> {
    return this.hasUserSelection()
      ? this.runJob({ kind: 'translate' })
      : this.showPairPicker();
  }

  selectPair(translationPair: LanguagePair): Promise<void> {
    this.options.storage.settings.updateSettings({ translationPair });
    return this.showPairPicker();
  }

  openPresets(): void {
    this.showAiPanel({ kind: 'presets' });
  }

  /** Runs the preset on the selected blocks. With none selected, it preselects and waits for `runJob`. */
  async openPreset(presetId: string): Promise<void> {
    const presets = this.options.storage.ai.listPresets();
    const preset = presets.find(({ id }) => id === presetId);
    if (preset === undefined) {
      this.openPresets();
    } else if (this.hasUserSelection()) {
      await this.runJob({ kind: 'ai', preset });
    } else {
      this.showAiPanel({ kind: 'preset', preset });
    }
  }

  openClipboard(): void {
    this.showPanel({ kind: 'clipboard' });
    this.clipboard.loadEntries();
  }

  /** Ignores a paste that the system delivers after the panel has closed. */
  pasteText(text: string): void {
    if (this.store.getState().panel?.kind === 'clipboard') {
      this.clipboard.collectText(text);
    }
  }

  addClip({ text }: ClipEntry): void {
    if (this.buffer.editor.appendText(text, 'clipboard')) {
      this.closePanel();
    }
  }

  /** Runs `job` on the selected blocks, or shows the consent panel first. */
  async runJob(job: ToolJob): Promise<void> {
    const sources = this.buffer.editor.getSelectedBlocks();
    const text = joinBlocks(sources);
    if (text.trim() === '' || !this.authorizeJob(job)) {
      return;
    }
    const signal = this.showPanel({ kind: 'progress', job });
    const result = await this.requestResult(job, text, signal);
    if (signal.aborted) {
      return;
    }
    const origin = job.kind === 'ai' ? 'ai' : 'translation';
    if ('error' in result) {
      this.showFailure(job, result);
    } else if (this.buffer.editor.addResult(result.text, origin, sources)) {
      this.closePanel();
      this.buffer.setEditing(false);
      this.store.setState({ status: 'ready' });
    } else {
      this.showFailure(job, { error: 'resultTooLong' });
    }
  }

  async confirmConsent(): Promise<void> {
    const { panel } = this.store.getState();
    if (panel?.kind !== 'consent') {
      return;
    }
    const { storage, scheduler } = this.options;
    const job: ToolJob = { kind: 'ai', preset: panel.preset };
    try {
      grantConsent(storage.ai, panel.host, scheduler.getTime());
    } catch {
      this.showFailure(job, { error: 'consentNotSaved' });
      return;
    }
    await this.runJob(job);
  }

  /** Also cancels a running job. */
  closePanel(): void {
    this.setPanel(null);
    if (!this.buffer.state.getState().isEditing) {
      this.buffer.editor.selectBlocks([]);
    }
  }

  private hasUserSelection(): boolean {
    const { isEditing, selectedIds } = this.buffer.state.getState();
    const { panel } = this.store.getState();
    return isEditing && selectedIds.size > 0 && !usesSelection(panel);
  }

  private async showPairPicker(): Promise<void> {
    const { translator, storage } = this.options;
    const signal = this.showPanel({ kind: 'translate', pairState: 'checking' });
    const { translationPair } = storage.settings.getState();
    const pairState = await getPairState(translator, translationPair);
    if (!signal.aborted) {
      this.setPanel({ kind: 'translate', pairState });
    }
  }

  private getAccess() {
    const { storage, host } = this.options;
    return checkAiAccess(
      storage.ai.getProvider(),
      host.getState().hasFullAccess,
    );
  }

  private showAiPanel(panel: ToolPanelState): void {
    const { error } = this.getAccess();
    if (error === null || error === 'noConsent') {
      this.showPanel(panel);
    } else {
      this.showFailure(null, { error });
    }
  }

  /** Returns false after showing why `job` cannot start yet. */
  private authorizeJob(job: ToolJob): boolean {
    if (job.kind === 'translate') {
      return true;
    }
    const access = this.getAccess();
    if (access.error === 'noConsent') {
      this.showPanel({
        kind: 'consent',
        preset: job.preset,
        host: access.host,
      });
    } else if (access.error !== null) {
      this.showFailure(null, { error: access.error });
    }
    return access.error === null;
  }

  private requestResult(job: ToolJob, text: string, signal: AbortSignal) {
    const { storage, host, translator } = this.options;
    if (job.kind === 'translate') {
      const { translationPair } = storage.settings.getState();
      return requestTranslation(translator, text, translationPair);
    }
    const { hasFullAccess, language } = host.getState();
    return requestCompletion(this.options, {
      provider: storage.ai.getProvider(),
      hasFullAccess,
      prompt: { instruction: getPresetInstruction(job.preset, language), text },
      signal,
    });
  }

  private showFailure(job: ToolJob | null, failure: ToolFailure): void {
    this.showPanel({ kind: 'failure', job, ...failure });
  }

  private showPanel(panel: ToolPanelState): AbortSignal {
    this.buffer.open();
    if (!usesSelection(panel)) {
      this.closePanel();
    }
    this.setPanel(panel);
    this.preselectBlocks();
    return this.panelLifetime.signal;
  }

  private setPanel(panel: ToolPanelState | null): void {
    this.panelLifetime.abort();
    this.panelLifetime = new AbortController();
    this.clipboard.unloadEntries();
    const status = (panel && PANEL_STATUSES[panel.kind]) ?? 'idle';
    this.store.setState({ panel, status });
    this.buffer.setToolOpen(panel !== null);
  }

  private preselectBlocks(): void {
    const { draft, selectedIds } = this.buffer.state.getState();
    if (usesSelection(this.store.getState().panel) && selectedIds.size === 0) {
      this.buffer.editor.selectBlocks(
        draft.blocks.filter(block => !isResultBlock(block)),
      );
    }
  }

  private handleBufferChange(): void {
    const { isOpen, draft } = this.buffer.state.getState();
    const { panel, status } = this.store.getState();
    const hasDraftChanged = draft.blocks !== this.lastDraft.blocks;
    this.lastDraft = draft;
    if (!isOpen && panel !== null) {
      this.closePanel();
    } else if (hasDraftChanged && status === 'ready') {
      this.store.setState({ status: 'idle' });
    } else if (hasDraftChanged) {
      this.preselectBlocks();
    }
  }
}
