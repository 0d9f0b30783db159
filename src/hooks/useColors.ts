import { APP_COLORS, type AppColors } from '../styles/colors';
import { useEnvironment } from './useEnvironment';

export function useColors(): AppColors {
  return APP_COLORS[useEnvironment().colorScheme];
}
