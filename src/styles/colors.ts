import type { ColorScheme } from '../services/Environment';

const LIGHT_COLORS = {
  page: '#D4E4F7',
  card: '#FFFFFF',
  controlFill: '#F1F5F9',
  text: '#111827',
  secondaryText: '#566070',
  separator: '#E5E7EB',
  primaryFill: '#2563EB',
  onPrimaryFill: '#FFFFFF',
  primaryText: '#2563EB',
  primaryTint: '#E3EDFF',
  successText: '#047857',
  warningText: '#92400E',
  errorText: '#B91C1C',
};

export type AppColors = typeof LIGHT_COLORS;

export const APP_COLORS: Record<ColorScheme, AppColors> = {
  light: LIGHT_COLORS,
  dark: {
    page: '#0B1220',
    card: '#172033',
    controlFill: '#222E45',
    text: '#F3F4F6',
    secondaryText: '#A3AEC0',
    separator: '#27334A',
    primaryFill: '#2563EB',
    onPrimaryFill: '#FFFFFF',
    primaryText: '#8AB4FF',
    primaryTint: '#1D2F55',
    successText: '#34D399',
    warningText: '#FBBF24',
    errorText: '#FCA5A5',
  },
};

export const ACCENT_COLORS = {
  blue: '#2563EB',
  violet: '#7C3AED',
  green: '#059669',
  cyan: '#0891B2',
  amber: '#D97706',
};

export const STATUS_COLORS = {
  success: '#10B981',
  warning: '#F59E0B',
  error: '#EF4444',
};
