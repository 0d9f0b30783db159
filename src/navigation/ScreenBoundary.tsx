import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { PushedScreen } from '../components/PushedScreen';
import { TabScreen } from '../components/TabScreen';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/commonStrings';
import { navigationStrings } from '../localization/navigationStrings';
import type { TabParameters } from './routes';

interface ScreenBoundaryProps {
  /** Absent for a pushed screen, whose fallback has a back button. */
  tabName?: keyof TabParameters;
  children: ReactNode;
}

/** Confines a rendering error to its screen. */
export function ScreenBoundary({ tabName, children }: ScreenBoundaryProps) {
  const strings = useStrings(navigationStrings);
  const common = useStrings(commonStrings);
  const Screen = tabName ? TabScreen : PushedScreen;
  return (
    <ErrorBoundary
      renderFallback={retry => (
        <Screen title={tabName ? strings.tabs[tabName] : common.appName}>
          <EmptyState
            icon="alert-circle-outline"
            accent="red"
            title={strings.screenErrorTitle}
            message={strings.screenErrorMessage}
            action={{ label: common.retry, onPress: retry }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
