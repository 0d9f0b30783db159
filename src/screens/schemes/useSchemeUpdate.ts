import { useToast } from '../../components/ToastProvider';
import { useSchemes } from '../../hooks/useAppState';
import { useStorageWrite } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { schemesStrings } from '../../localization/schemesStrings';
import type { Scheme, SchemeOptions } from '../../storage/models';

/** The returned function refuses, with an explanation, to deactivate the last active scheme. */
export function useSchemeUpdate(
  scheme: Scheme,
): (options: Partial<SchemeOptions>) => void {
  const strings = useStrings(schemesStrings);
  const writeStorage = useStorageWrite();
  const showToast = useToast();
  const hasOtherActiveScheme = useSchemes().some(
    other => other.active && other.id !== scheme.id,
  );
  return options => {
    if (options.active === false && !hasOtherActiveScheme) {
      showToast({ message: strings.lastActive });
    } else {
      writeStorage(storage => storage.schemes.updateScheme(scheme.id, options));
    }
  };
}
