import { useMemo } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { PushedScreen } from '../../../components/PushedScreen';
import { useAppServices, useLexicons } from '../../../hooks/useAppRuntime';
import { useSchemes } from '../../../hooks/useAppState';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useStrings } from '../../../hooks/useStrings';
import { dictionaryStrings } from '../../../localization/dictionaryStrings';
import { getSchemeName } from '../../../localization/schemeNameStrings';
import type { ScreenProps } from '../../../navigation/routes';
import { DictionaryBrowser } from './DictionaryBrowser';
import { openSchemeLexicon } from './openSchemeLexicon';

export function DictionaryScreen({ route }: ScreenProps<'Dictionary'>) {
  const strings = useStrings(dictionaryStrings);
  const { language } = useEnvironment();
  const { directories } = useAppServices();
  const lexicons = useLexicons();
  const scheme = useSchemes().find(({ id }) => id === route.params.schemeId);
  const lexicon = useMemo(() => {
    try {
      return scheme ? openSchemeLexicon(scheme, lexicons, directories) : null;
    } catch {
      return null;
    }
  }, [directories, lexicons, scheme]);

  return (
    <PushedScreen title={strings.title} isScrollable={lexicon === null}>
      {scheme && lexicon ? (
        <DictionaryBrowser
          lexicon={lexicon}
          schemeName={getSchemeName(scheme, language)}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          accent="red"
          title={strings.unreadableTitle}
          message={strings.unreadableMessage}
        />
      )}
    </PushedScreen>
  );
}
