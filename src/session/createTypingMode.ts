import { createEngine } from '../engine/createEngine';
import { EnglishInput } from '../engine/english/EnglishInput';
import { predictNextWords } from '../engine/pinyin/predictNextWords';
import { createScriptConverter } from '../engine/script/createScriptConverter';
import type { LexiconCatalog } from '../lexicon/LexiconCatalog';
import type { Directories } from '../services/Directories';
import type { Scheme } from '../storage/models';
import type { Repositories } from '../storage/repositories';
import { ChineseTyping } from './ChineseTyping';
import { EnglishTyping } from './EnglishTyping';
import { NextWordPredictor } from './NextWordPredictor';
import type { TypingMode } from './TypingMode';
import type { TypingOutput } from './TypingOutput';

/** The part of the storage that typing uses. */
interface SessionStorage extends Pick<Repositories, 'settings' | 'learning'> {
  schemes: Pick<Repositories['schemes'], 'listSchemes'>;
  userPhrases: Pick<Repositories['userPhrases'], 'listPhrases'>;
  statistics: Pick<Repositories['statistics'], 'recordCharacters'>;
}

export interface TypingDependencies {
  storage: SessionStorage;
  lexicons: LexiconCatalog;
  directories: Directories;
  getEmojiVersion(): number;
}

/** Throws when a dictionary of `scheme` cannot be opened. */
export function createTypingMode(
  scheme: Scheme,
  output: TypingOutput,
  dependencies: TypingDependencies,
): TypingMode {
  const { storage, lexicons, directories } = dependencies;
  const { learning } = storage;
  const sources = {
    lexicons,
    learning,
    userPhrases: storage.userPhrases.listPhrases(),
    emojiVersion: dependencies.getEmojiVersion(),
  };
  if (scheme.kind === 'english') {
    return new EnglishTyping(
      new EnglishInput({ ...sources, correctsTypos: scheme.correctsTypos }),
      output,
    );
  }
  const settings = storage.settings.getState();
  const scriptConverter = createScriptConverter(lexicons, settings);
  const predictor = new NextWordPredictor({
    learning,
    predictBuiltinWords: (context, limit) =>
      predictNextWords(lexicons, context, limit),
    convertWord: word => scriptConverter.convertWord(word),
  });
  // Elsewhere `www` is a code, or the keys are not letters.
  const detectsAddresses = scheme.kind === 'pinyin';
  return new ChineseTyping(
    createEngine({ ...sources, scheme, settings, directories }),
    predictor,
    output,
    detectsAddresses,
  );
}
