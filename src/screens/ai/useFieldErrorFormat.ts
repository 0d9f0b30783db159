import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../localization/aiStrings';

/** Turns an error code of `formSchemas` into the user's words. */
export function useFieldErrorFormat(): (code: string) => string {
  const messages: Record<string, string> = useStrings(aiStrings).fieldErrors;
  return code => messages[code];
}
