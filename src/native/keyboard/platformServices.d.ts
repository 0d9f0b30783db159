import type { Feedback } from '../../services/Feedback';
import type { KeyboardServices } from '../../services/Services';

// Metro resolves this module to platformServices.ios.tsx or platformServices.android.tsx.

export const scheduler: KeyboardServices['scheduler'];
export const playHaptic: Feedback['playHaptic'];
export const GlobeControl: KeyboardServices['GlobeControl'];
export const PasteControl: KeyboardServices['PasteControl'];
