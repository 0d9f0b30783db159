export const PET_STATES = [
  'idle',
  'typing',
  'waiting',
  'ready',
  'failed',
] as const;

export type PetState = (typeof PET_STATES)[number];
