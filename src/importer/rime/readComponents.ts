import { REVERSE_LOOKUP_PREFIX } from '../../engine/imported/ImportedOptions';
import { ImportError } from '../ImportError';
import type { Omission } from '../ImportResult';
import type { TableRanking } from '../SchemePlan';
import {
  getBoolean,
  getNumber,
  getString,
  getStrings,
  type ConfigNode,
} from './config/ConfigNode';

export interface Components {
  engineKind: 'phonetic' | 'table';
  /** The section with the settings of the main translator. */
  section: string;
  phraseFiles: { name: string; isLeading: boolean }[];
  hasReverseLookup: boolean;
  ranking: TableRanking;
  omissions: Omission[];
}

/** An item of the engine's lists, such as `table_translator@custom_phrase`. */
interface Component {
  name: string;
  type: string;
  section: string;
}

const ENGINE_KINDS = new Map<string, Components['engineKind']>([
  ['script_translator', 'phonetic'],
  ['r10n_translator', 'phonetic'],
  ['table_translator', 'table'],
]);
const TEXT_DATABASE_CLASSES = ['stabledb', 'tabledb'];
/** Components whose job the keyboard does by itself. */
const REPLACED_TYPE =
  /^(?:ascii_composer|recognizer|key_binder|speller|punctuator|selector|navigator|matcher|uniquifier|single_char_filter|reverse_lookup_filter|(?:punct|echo)_translator|\w+_editor|\w+_segmentor)$/;
const SCRIPT_CONVERSION = /^$|^(?:s|t|tw|hk)2\w+\.json$/;

function listComponents(root: ConfigNode): Component[] {
  return ['processors', 'segmentors', 'translators', 'filters']
    .flatMap(list => getStrings(root, `engine/${list}`))
    .map(name => {
      const [type, section] = name.split('@');
      const defaultSection = ENGINE_KINDS.has(type)
        ? 'translator'
        : type.replace('reverse_lookup_translator', 'reverse_lookup');
      return { name, type, section: section ?? defaultSection };
    });
}

/** Sorts the schema's components into the main translator, its phrase files, and those that are skipped. */
export function readComponents(root: ConfigNode): Components {
  const components = listComponents(root);
  const getSetting = ({ section }: Component, key: string) =>
    getString(root, `${section}/${key}`);
  const getQuality = ({ section }: Component) =>
    getNumber(root, `${section}/initial_quality`);
  if (components.some(({ type }) => type === 'chord_composer')) {
    throw new ImportError('chordSchema');
  }
  const translators = components.filter(
    each =>
      ENGINE_KINDS.has(each.type) && getSetting(each, 'dictionary') !== '',
  );
  const main =
    translators.find(({ section }) => section === 'translator') ??
    translators[0];
  const engineKind = ENGINE_KINDS.get(main?.type);
  if (engineKind === undefined) {
    throw new ImportError('noDictionary');
  }
  const phraseTranslators = components.filter(
    each =>
      ENGINE_KINDS.has(each.type) &&
      !translators.includes(each) &&
      TEXT_DATABASE_CLASSES.includes(getSetting(each, 'db_class')),
  );
  const followsScriptSetting = (component: Component) =>
    component.type === 'simplifier' &&
    engineKind === 'phonetic' &&
    SCRIPT_CONVERSION.test(getSetting(component, 'opencc_config'));
  const reverseLookup = components.find(
    each =>
      engineKind === 'table' &&
      each.type === 'reverse_lookup_translator' &&
      getSetting(each, 'prefix') === REVERSE_LOOKUP_PREFIX &&
      getSetting(each, 'dictionary').includes('pinyin'),
  );
  const skipped = components.filter(
    each =>
      each !== main &&
      each !== reverseLookup &&
      !phraseTranslators.includes(each) &&
      !REPLACED_TYPE.test(each.type) &&
      !followsScriptSetting(each),
  );
  return {
    engineKind,
    section: main.section,
    phraseFiles: phraseTranslators.map(each => ({
      name: `${getSetting(each, 'user_dict')}.txt`,
      isLeading: getQuality(each) >= getQuality(main),
    })),
    hasReverseLookup: reverseLookup !== undefined,
    ranking: {
      putsCharactersFirst: components.some(
        ({ type }) => type === 'single_char_filter',
      ),
      putsRareCharactersLast: getBoolean(
        root,
        `${main.section}/enable_charset_filter`,
      ),
    },
    omissions: skipped.map(({ name, type, section }) =>
      type.startsWith('lua_')
        ? { kind: 'lua', name: section.replace(/^\*/, '') }
        : { kind: 'component', name },
    ),
  };
}
