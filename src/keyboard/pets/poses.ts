import type { PetState } from './PetState';

type Point = readonly [x: number, y: number];

/** Paths and points are in the 48 × 48 box of `animals.tsx`. A path of zero length draws a round dot. */
export interface Pose {
  headTiltDegrees: number;
  eyes: string;
  eyeWidth: number;
  mouth: string;
  isMouthOpen: boolean;
  paws: readonly Point[];
  /** Drawn in the state's colour beside the head. */
  mark: string;
  /** What the plain light shows, so that no state is told by colour alone. */
  lightSymbol: string;
}

export const POSES: Record<PetState, Pose> = {
  idle: {
    headTiltDegrees: 0,
    eyes: 'M18 25h.01M30 25h.01',
    eyeWidth: 3.4,
    mouth: 'M21.2 31.8q1.4 1.6 2.8 0q1.4 1.6 2.8 0',
    isMouthOpen: false,
    paws: [],
    mark: '',
    lightSymbol: '',
  },
  typing: {
    headTiltDegrees: 4,
    eyes: 'M18.6 26.6h.01M29.4 26.6h.01',
    eyeWidth: 3.2,
    mouth: 'M22.5 32.6h3',
    isMouthOpen: false,
    paws: [
      [17, 39.5],
      [31, 36.5],
    ],
    mark: '',
    lightSymbol: 'M24 18v12M21 18h6M21 30h6',
  },
  waiting: {
    headTiltDegrees: -10,
    eyes: 'M19 23.8h.01M31 23.8h.01',
    eyeWidth: 3.4,
    mouth: 'M23 32.8a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0',
    isMouthOpen: true,
    paws: [[31, 37]],
    mark: 'M39.5 21h.01M41.5 17h.01',
    lightSymbol: 'M24 17.5V24l4 3',
  },
  ready: {
    headTiltDegrees: 0,
    eyes: 'M15.8 26q2.2-3.4 4.4 0M27.8 26q2.2-3.4 4.4 0',
    eyeWidth: 1.7,
    mouth: 'M21.2 31.6h5.6q-.4 3.4-2.8 3.4t-2.8-3.4z',
    isMouthOpen: true,
    paws: [
      [9, 29],
      [39, 29],
    ],
    mark: '',
    lightSymbol: 'M18.5 24.5l4 4 7.5-8.5',
  },
  failed: {
    headTiltDegrees: 10,
    eyes: 'M16.3 23.3l3.2 1.8-3.2 1.8M31.7 23.3l-3.2 1.8 3.2 1.8',
    eyeWidth: 1.6,
    mouth: 'M21.5 34q2.5-2.6 5 0',
    isMouthOpen: false,
    paws: [
      [12.5, 34],
      [33, 37.5],
    ],
    mark: 'M6.5 19l1 3.5M8.5 26.3h.01',
    lightSymbol: 'M24 17.5v7.5M24 30.5h.01',
  },
};
