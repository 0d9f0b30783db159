import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../localization/aiStrings';
import { componentStrings } from '../../localization/componentStrings';

/** Turns an error code of `formSchemas` into the user's words. */
export function useFieldErrorFormat(): (code: string) => string {
  const messages: Record<string, string> = {
    ...useStrings(aiStrings).fieldErrors,
    required: useStrings(componentStrings).requiredField,
  };
  return code => messages[code];
}
