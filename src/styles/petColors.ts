import { STATUS_COLORS } from './colors';

/** The pets keep their colours in every theme. */
export const PET_COLORS = {
  ink: '#232A38',
  white: '#FFFFFF',
  outline: '#C3CCDA',
  blush: '#F9A8B8',
  catFur: '#F8C15C',
  catStripe: '#DB8F26',
  foxFur: '#F2762E',
  foxEar: '#7C3416',
  penguinCoat: '#33466B',
  penguinBeak: '#FBA424',
  turtleSkin: '#A5DD8B',
  turtleShell: '#2F9461',
  turtleShellLine: '#1E6B45',
};

export const PET_STATE_COLORS = {
  idle: { ring: '#94A3B8', fill: '#E8EDF4' },
  typing: { ring: '#3B82F6', fill: '#DBEAFE' },
  waiting: { ring: STATUS_COLORS.warning, fill: '#FEF3C7' },
  ready: { ring: STATUS_COLORS.success, fill: '#D1FAE5' },
  failed: { ring: STATUS_COLORS.error, fill: '#FEE2E2' },
};
