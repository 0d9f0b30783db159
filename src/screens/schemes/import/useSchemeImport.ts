import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { useStore } from '../../../hooks/useStore';
import {
  isImportBusy,
  type ImportController,
} from '../../../importer/ImportController';
import type { Scheme } from '../../../storage/models';
import { ImportContext } from './SchemeImportProvider';

export function useImportController(): ImportController {
  return useRequiredContext(ImportContext, 'SchemeImportProvider');
}

export function useSchemeImport() {
  const controller = useImportController();
  return {
    isBusy: useStore(controller.state, isImportBusy),
    startImport: () => controller.startImport(),
    /** Throws when the scheme cannot be deleted. */
    deleteScheme(scheme: Scheme): void {
      controller.deleteScheme(scheme.id);
    },
  };
}
