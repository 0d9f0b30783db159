import { useEffect, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Footnote';
import { LoadingState } from '../../../components/LoadingState';
import { PushedScreen } from '../../../components/PushedScreen';
import { RowGroup } from '../../../components/RowGroup';
import { useAppServices, useAppStorage } from '../../../hooks/useAppRuntime';
import { useStoreState } from '../../../hooks/useStore';
import { useStrings } from '../../../hooks/useStrings';
import { toolErrorStrings } from '../../../localization/toolErrorStrings';
import { translationStrings } from '../../../localization/translationStrings';
import { LanguageModels } from '../../../translation/LanguageModels';
import { TRANSLATION_LANGUAGES } from '../../../translation/languages';
import { LanguageRow } from './LanguageRow';

function useLanguageModels(): LanguageModels {
  const { translator, scheduler, systemSetup } = useAppServices();
  const repository = useAppStorage().translationModels;
  const [models] = useState(
    () => new LanguageModels({ translator, repository, scheduler }),
  );
  useEffect(() => {
    models.startWatching();
    // Models are removed in the system's settings, so they are checked again on return.
    const unsubscribe = systemSetup.subscribeToChange(() =>
      models.checkModels(),
    );
    return () => {
      unsubscribe();
      models.stopWatching();
    };
  }, [models, systemSetup]);
  return models;
}

export function TranslationScreen() {
  const { platform } = useAppServices();
  const strings = useStrings(translationStrings);
  const { deviceUnsupported } = useStrings(toolErrorStrings);
  const models = useLanguageModels();
  const { isDeviceUnsupported, modelStates } = useStoreState(models.state);

  if (isDeviceUnsupported) {
    return (
      <PushedScreen title={strings.title}>
        <EmptyState
          icon="language-outline"
          accent="gray"
          title={deviceUnsupported.title}
          message={deviceUnsupported.hint}
        />
        <Footnote isCentered>{strings.deviceRequirement[platform]}</Footnote>
      </PushedScreen>
    );
  }

  // Rows keep their order, so that one never moves from under the finger when its state changes.
  const rows = TRANSLATION_LANGUAGES.flatMap(tag => {
    const state = modelStates[tag];
    return state
      ? [<LanguageRow key={tag} models={models} tag={tag} state={state} />]
      : [];
  });
  return (
    <PushedScreen title={strings.title}>
      <Footnote>{strings.intro}</Footnote>
      {rows.length === 0 ? (
        <LoadingState label={strings.checking} />
      ) : (
        <RowGroup>{rows}</RowGroup>
      )}
    </PushedScreen>
  );
}
