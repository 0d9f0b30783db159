import type { AiError } from '../../ai/completion';
import type { AiPreset } from '../../storage/models';
import type {
  PairState,
  TranslationError,
} from '../../translation/requestTranslation';

/** A tool that turns the selected blocks into a result. */
export type ToolJob = { kind: 'translate' } | { kind: 'ai'; preset: AiPreset };

export type ToolError =
  AiError | TranslationError | 'consentNotSaved' | 'resultTooLong';

export interface ToolFailure {
  error: ToolError;
  detail?: string;
}

export type ToolPanelState =
  | { kind: 'translate'; pairState: PairState | 'checking' }
  | { kind: 'presets' }
  | { kind: 'preset'; preset: AiPreset }
  | { kind: 'consent'; preset: AiPreset; host: string }
  | { kind: 'progress'; job: ToolJob }
  /** `job` is null when repeating it cannot help. */
  | ({ kind: 'failure'; job: ToolJob | null } & ToolFailure)
  | { kind: 'clipboard' };

export interface ToolState {
  panel: ToolPanelState | null;
  /** `ready` lasts from a result's arrival to the next edit. */
  status: 'idle' | 'waiting' | 'ready' | 'failed';
}

/** Whether the panel's tool acts on the selection, so that a tap on a block selects it. */
export function usesSelection(panel: ToolPanelState | null): boolean {
  return (
    panel !== null &&
    panel.kind !== 'clipboard' &&
    !(panel.kind === 'failure' && panel.job === null)
  );
}
