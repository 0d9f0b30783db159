import type { LexiconCatalog } from '../lexicon/LexiconCatalog';
import type { AppServices } from '../services/Services';
import type { SchemeRepository } from '../storage/repositories';

export interface ImportServices extends Pick<
  AppServices,
  | 'fileSystem'
  | 'archiveReader'
  | 'databaseDriver'
  | 'directories'
  | 'scheduler'
  | 'environment'
> {
  lexicons: LexiconCatalog;
  schemes: SchemeRepository;
}
