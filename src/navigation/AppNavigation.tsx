import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { SheetProvider } from '../components/SheetProvider';
import { useAppServices } from '../hooks/useAppRuntime';
import { useColors } from '../hooks/useColors';
import { useEnvironment } from '../hooks/useEnvironment';
import { useReloadStoredData } from '../hooks/useStoredData';
import { useAppDispatch } from '../store/createAppStore';
import { refreshSetupStatus } from '../store/setupSlice';
import { RootNavigator } from './RootNavigator';

function useNavigationTheme(): Theme {
  const colors = useColors();
  const { colorScheme } = useEnvironment();
  return useMemo(
    () => ({
      fonts: DefaultTheme.fonts,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primaryText,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.separator,
        notification: colors.errorFill,
      },
    }),
    [colorScheme, colors],
  );
}

/** The keyboard is another process, so the stored data is read again on each navigation and return to the foreground. */
export function AppNavigation() {
  const { systemSetup } = useAppServices();
  const dispatch = useAppDispatch();
  const reloadStoredData = useReloadStoredData();
  const theme = useNavigationTheme();

  useEffect(() => {
    dispatch(refreshSetupStatus());
    return systemSetup.subscribeToChange(() => {
      dispatch(refreshSetupStatus());
      reloadStoredData();
    });
  }, [dispatch, reloadStoredData, systemSetup]);

  return (
    <NavigationContainer theme={theme} onStateChange={reloadStoredData}>
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
    </NavigationContainer>
  );
}
