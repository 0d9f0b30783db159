import type { StringTable } from '../localization/defineStrings';
import { useEnvironment } from './useEnvironment';

export function useStrings<Strings>(table: StringTable<Strings>): Strings {
  return table[useEnvironment().language];
}
