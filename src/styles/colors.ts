import type { ColorScheme } from '../services/Environment';

const LIGHT_COLORS = {
  page: '#D4E4F7',
  card: '#FFFFFF',
  controlFill: '#F1F5F9',
  switchTrack: '#C3CEDD',
  text: '#111827',
  secondaryText: '#566070',
  separator: '#E5E7EB',
  primaryFill: '#2563EB',
  onPrimaryFill: '#FFFFFF',
  primaryText: '#1D56DB',
  primaryTint: '#E3EDFF',
  successText: '#046C4E',
  warningText: '#92400E',
  errorText: '#B91C1C',
  errorFill: '#DC2626',
  toast: '#1F2937',
  onToast: '#F9FAFB',
  toastAction: '#A8C7FF',
  toastError: '#FCA5A5',
  backdrop: 'rgba(11, 18, 32, 0.45)',
  cardShadow: '0 3px 8px rgba(23, 45, 90, 0.1)',
  floatingShadow: '0 8px 24px rgba(23, 45, 90, 0.24)',
  dockShadow: '0 -4px 12px rgba(23, 45, 90, 0.14)',
  thumbShadow: '0 1px 3px rgba(23, 45, 90, 0.3)',
  accents: {
    blue: { text: '#1D56DB', tint: '#E9EFFD' },
    violet: { text: '#7C3AED', tint: '#F2EBFD' },
    green: { text: '#047857', tint: '#E6F4F0' },
    cyan: { text: '#0E7490', tint: '#E6F4F7' },
    amber: { text: '#AD4F08', tint: '#FBF1E6' },
    pink: { text: '#BE185D', tint: '#FCE9F2' },
    red: { text: '#B91C1C', tint: '#FDECEC' },
    gray: { text: '#566070', tint: '#F1F5F9' },
  },
};

export type AppColors = typeof LIGHT_COLORS;

export type Accent = keyof AppColors['accents'];

export const APP_COLORS: Record<ColorScheme, AppColors> = {
  light: LIGHT_COLORS,
  dark: {
    page: '#0B1220',
    card: '#172033',
    controlFill: '#222E45',
    switchTrack: '#44526D',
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
    errorFill: '#DC2626',
    toast: '#33415C',
    onToast: '#F9FAFB',
    toastAction: '#A8C7FF',
    toastError: '#FCA5A5',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    cardShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
    floatingShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
    dockShadow: '0 -1px 0 #27334A',
    thumbShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
    accents: {
      blue: { text: '#8AB4FF', tint: '#1D2F55' },
      violet: { text: '#C4B0FF', tint: '#2D2757' },
      green: { text: '#4ADEA5', tint: '#15383D' },
      cyan: { text: '#5CD3EE', tint: '#15374D' },
      amber: { text: '#FBBF24', tint: '#3A312C' },
      pink: { text: '#F9A0CB', tint: '#3D2342' },
      red: { text: '#FCA5A5', tint: '#3F2434' },
      gray: { text: '#A3AEC0', tint: '#222E45' },
    },
  },
};

export const STATUS_COLORS = {
  success: '#10B981',
  warning: '#F59E0B',
  error: '#EF4444',
};
