import type { ColorScheme } from '../services/Environment';

export const CHART_COLORS: Record<
  ColorScheme,
  { bar: string; selectedBar: string; emptyBar: string }
> = {
  light: { bar: '#A5C0F7', selectedBar: '#2563EB', emptyBar: '#E5EAF2' },
  dark: { bar: '#2F54A8', selectedBar: '#8AB4FF', emptyBar: '#27334A' },
};
