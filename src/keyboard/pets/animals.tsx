import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { PetId } from '../../storage/settings';
import { PET_COLORS as COLORS } from '../../styles/petColors';

// Heads are drawn in a 48 × 48 box, with the eyes at (18, 25) and (30, 25) and the mouth at (24, 32).

export interface Animal {
  head: ReactElement;
  eyeColor: string;
  pawColor: string;
  /** A beak takes the mouth's position. */
  hasMouth: boolean;
}

function mirror(leftPart: ReactElement): ReactElement {
  return (
    <>
      {leftPart}
      <G transform="translate(48 0) scale(-1 1)">{leftPart}</G>
    </>
  );
}

const CHEEKS = mirror(
  <Ellipse cx={13.8} cy={30} rx={2.3} ry={1.5} fill={COLORS.blush} />,
);
const NOSE = <Ellipse cx={24} cy={29} rx={1.8} ry={1.25} fill={COLORS.ink} />;
const PINK_NOSE = (
  <Path
    d="M22.3 28h3.4L24 30z"
    fill={COLORS.blush}
    stroke={COLORS.blush}
    strokeLinejoin="round"
  />
);
const WHITE_FUR = {
  fill: COLORS.white,
  stroke: COLORS.outline,
  strokeWidth: 0.8,
};

export const ANIMALS: Record<Exclude<PetId, 'light'>, Animal> = {
  panda: {
    eyeColor: COLORS.white,
    pawColor: COLORS.ink,
    hasMouth: true,
    head: (
      <>
        {mirror(<Circle cx={13.5} cy={15} r={5} fill={COLORS.ink} />)}
        <Ellipse cx={24} cy={25.5} rx={14.5} ry={12.5} {...WHITE_FUR} />
        {mirror(
          <Ellipse
            cx={17.7}
            cy={25.2}
            rx={3.9}
            ry={4.7}
            fill={COLORS.ink}
            transform="rotate(24 17.7 25.2)"
          />,
        )}
        {NOSE}
      </>
    ),
  },
  cat: {
    eyeColor: COLORS.ink,
    pawColor: COLORS.white,
    hasMouth: true,
    head: (
      <>
        {mirror(
          <Path
            d="M10.5 22 11.5 9.5 21 15z"
            fill={COLORS.catFur}
            stroke={COLORS.catFur}
            strokeWidth={2}
            strokeLinejoin="round"
          />,
        )}
        {mirror(<Path d="M13 18l.3-5.5 4.7 3z" fill={COLORS.blush} />)}
        <Ellipse cx={24} cy={26} rx={14.5} ry={12} fill={COLORS.catFur} />
        <Ellipse cx={24} cy={31.5} rx={6} ry={4.6} fill={COLORS.white} />
        <Path
          d="M24 15v4.5M20.5 15.5l.5 3M27.5 15.5l-.5 3"
          stroke={COLORS.catStripe}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        {mirror(
          <Path
            d="M14.5 29 9 28.3M14.8 31.2l-4.8 1.3"
            stroke={COLORS.catStripe}
            strokeLinecap="round"
          />,
        )}
        {PINK_NOSE}
      </>
    ),
  },
  fox: {
    eyeColor: COLORS.ink,
    pawColor: COLORS.foxEar,
    hasMouth: true,
    head: (
      <>
        {mirror(
          <Path
            d="M10.5 22 12 8l10 7.5z"
            fill={COLORS.foxFur}
            stroke={COLORS.foxFur}
            strokeWidth={2}
            strokeLinejoin="round"
          />,
        )}
        {mirror(<Path d="M13 18l.6-6.5 5 4.2z" fill={COLORS.foxEar} />)}
        <Path
          d="M7.5 27.5C9.5 18 16 14 24 14s14.5 4 16.5 13.5C37 34 30 38.5 24 38.5S11 34 7.5 27.5z"
          fill={COLORS.foxFur}
        />
        <Path
          d="M7.5 27.5c6-1 12.5 1.5 16.5 2 4-.5 10.5-3 16.5-2C37 34 30 38.5 24 38.5S11 34 7.5 27.5z"
          fill={COLORS.white}
        />
        {NOSE}
      </>
    ),
  },
  penguin: {
    eyeColor: COLORS.ink,
    pawColor: COLORS.penguinCoat,
    hasMouth: false,
    head: (
      <>
        <Ellipse
          cx={24}
          cy={24.5}
          rx={14.5}
          ry={14}
          fill={COLORS.penguinCoat}
        />
        <Path
          d="M24 21c-2.5-6.5-12-4.5-12 6 0 6.5 5 10.5 12 10.5S36 33.5 36 27c0-10.5-9.5-12.5-12-6z"
          fill={COLORS.white}
        />
        <G transform="translate(24 0) scale(.85 1) translate(-24 0)">
          {CHEEKS}
        </G>
        <Path
          d="M21 29q3-2 6 0l-3 3.5z"
          fill={COLORS.penguinBeak}
          stroke={COLORS.penguinBeak}
          strokeLinejoin="round"
        />
      </>
    ),
  },
  turtle: {
    eyeColor: COLORS.ink,
    pawColor: COLORS.turtleSkin,
    hasMouth: true,
    head: (
      <>
        <Path
          d="M7 29a17 20 0 0 1 34 0q0 2.5-3 2.5H10q-3 0-3-2.5z"
          fill={COLORS.turtleShell}
        />
        <Path
          d="M17 11l2.5 4.5h9L31 11M19.5 15.5 17 20M28.5 15.5 31 20M9 20l5 3M39 20l-5 3"
          fill="none"
          stroke={COLORS.turtleShellLine}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        <Ellipse cx={24} cy={28} rx={12} ry={10} fill={COLORS.turtleSkin} />
        <G transform="translate(24 0) scale(.82 1) translate(-24 0)">
          {CHEEKS}
        </G>
      </>
    ),
  },
  rabbit: {
    eyeColor: COLORS.ink,
    pawColor: COLORS.white,
    hasMouth: true,
    head: (
      <>
        {mirror(
          <G transform="rotate(-10 18.5 13)">
            <Ellipse cx={18.5} cy={13} rx={3.9} ry={8.5} {...WHITE_FUR} />
            <Ellipse cx={18.5} cy={13} rx={1.8} ry={5.8} fill={COLORS.blush} />
          </G>,
        )}
        <Ellipse cx={24} cy={27.5} rx={13.5} ry={11} {...WHITE_FUR} />
        {CHEEKS}
        {PINK_NOSE}
      </>
    ),
  },
};
