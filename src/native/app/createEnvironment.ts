import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { ColorScheme, Environment } from '../../services/Environment';
import { Store, type ReadableStore } from '../../services/Store';
import { resolveLanguage } from './resolveLanguage';

function getColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The listeners live as long as the app's runtime. */
export function createEnvironment(): ReadableStore<Environment> {
  const store = new Store<Environment>({
    colorScheme: getColorScheme(),
    language: resolveLanguage(getLocales()),
    prefersReducedMotion: false,
  });
  const setReducedMotion = (prefersReducedMotion: boolean) =>
    store.setState({ prefersReducedMotion });

  AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  Appearance.addChangeListener(() =>
    store.setState({ colorScheme: getColorScheme() }),
  );
  // Android keeps the runtime across a language change.
  AppState.addEventListener('change', () =>
    store.setState({ language: resolveLanguage(getLocales()) }),
  );
  return store;
}
