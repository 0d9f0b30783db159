import { createContext, useEffect, useState, type ReactNode } from 'react';
import {
  useAppServices,
  useAppStorage,
  useLexicons,
} from '../../../hooks/useAppRuntime';
import { useReloadStoredData } from '../../../hooks/useStoredData';
import { ImportController } from '../../../importer/ImportController';

export const ImportContext = createContext<ImportController | null>(null);

/** Stands above the navigator, so that an import outlives the screen that started it. */
export function SchemeImportProvider({ children }: { children: ReactNode }) {
  const services = useAppServices();
  const { schemes } = useAppStorage();
  const lexicons = useLexicons();
  const reloadStoredData = useReloadStoredData();
  const [controller] = useState(
    () =>
      new ImportController(
        { ...services, schemes, lexicons },
        reloadStoredData,
      ),
  );

  useEffect(() => {
    controller.removeStrayFiles();
    return () => controller.cancelImport();
  }, [controller]);

  return <ImportContext value={controller}>{children}</ImportContext>;
}
