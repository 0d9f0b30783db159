import type { AppServices } from '../../services/Services';
import { backgroundScheduler } from '../common/backgroundScheduler';
import { createCommonServices } from '../common/createCommonServices';
import { createImageExporter } from '../common/createImageExporter';
import { playKeySound } from '../common/playKeySound';
import { playLibraryHaptic } from '../common/playLibraryHaptic';
import { appTranslator } from './appTranslator';
import { archiveReader } from './archiveReader';
import { createDocumentPicker } from './createDocumentPicker';
import { createEnvironment } from './createEnvironment';
import { fileSystem } from './fileSystem';
import { imageSharer } from './imageSharer';
import { systemSetup } from './systemSetup';

export function createAppServices(): AppServices {
  const commonServices = createCommonServices();
  return {
    ...commonServices,
    scheduler: backgroundScheduler,
    feedback: { playHaptic: playLibraryHaptic, playKeySound },
    translator: appTranslator,
    imageExporter: createImageExporter({ canRequestPermission: true }),
    environment: createEnvironment(),
    systemSetup,
    fileSystem,
    archiveReader,
    documentPicker: createDocumentPicker(commonServices.directories.temporary),
    imageSharer,
  };
}
