import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';

type SetOpenSheetCount = (updateCount: (count: number) => number) => void;

const OpenSheetCountContext = createContext<SetOpenSheetCount | null>(null);

/** Hides the screens from TalkBack while `isOpen`. Android has no modal flag for a view. */
export function useScreenHiding(isOpen: boolean): void {
  const setOpenSheetCount = useRequiredContext(
    OpenSheetCountContext,
    'SheetProvider',
  );
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Draws every `Sheet` above `children`. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={
            openSheetCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
