import { createContext, useContext } from 'react';
import type { BufferTools } from '../buffer/tools/BufferTools';
import type { LexiconCatalog } from '../lexicon/LexiconCatalog';
import type { KeyboardServices } from '../services/Services';
import type { KeyboardSession } from '../session/KeyboardSession';
import type { Repositories } from '../storage/repositories';

export type KeyboardViewServices = Pick<
  KeyboardServices,
  | 'platform'
  | 'host'
  | 'feedback'
  | 'scheduler'
  | 'imageExporter'
  | 'GlobeControl'
  | 'PasteControl'
>;

/** Everything that the keyboard's views use. It never changes while they are mounted. */
export interface KeyboardRuntime {
  session: KeyboardSession;
  /** Null in the companion app's live preview, where tool controls are drawn and do nothing. */
  tools: BufferTools | null;
  storage: Repositories;
  lexicons: LexiconCatalog;
  services: KeyboardViewServices;
}

export const KeyboardRuntimeContext = createContext<KeyboardRuntime | null>(
  null,
);

export function useKeyboardRuntime(): KeyboardRuntime {
  const runtime = useContext(KeyboardRuntimeContext);
  if (runtime === null) {
    throw new Error(
      'useKeyboardRuntime: no KeyboardRuntimeContext provider is above this component',
    );
  }
  return runtime;
}
