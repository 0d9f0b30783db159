import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { PetId } from '../../storage/settings';
import { PET_COLORS, PET_STATE_COLORS } from '../../styles/petColors';
import { ANIMALS, type Animal } from './animals';
import type { PetState } from './PetState';
import { POSES, type Pose } from './poses';

interface PetFigureProps {
  petId: PetId;
  state: PetState;
  size: number;
}

const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function AnimalFigure({
  animal,
  pose,
  stateColor,
}: {
  animal: Animal;
  pose: Pose;
  stateColor: string;
}) {
  return (
    <>
      <G transform={`rotate(${pose.headTiltDegrees} 24 26)`}>
        {animal.head}
        <Path
          {...ROUND_STROKE}
          d={pose.eyes}
          stroke={animal.eyeColor}
          strokeWidth={pose.eyeWidth}
        />
        {animal.hasMouth && (
          <Path
            {...ROUND_STROKE}
            d={pose.mouth}
            stroke={PET_COLORS.ink}
            strokeWidth={1.1}
            fill={pose.isMouthOpen ? PET_COLORS.ink : 'none'}
          />
        )}
      </G>
      {pose.paws.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.5}
          fill={animal.pawColor}
          stroke={PET_COLORS.outline}
          strokeWidth={0.8}
        />
      ))}
      {pose.mark !== '' && (
        <Path
          {...ROUND_STROKE}
          d={pose.mark}
          stroke={stateColor}
          strokeWidth={2.4}
        />
      )}
    </>
  );
}

/** A still drawing inside a ring of the state's colour. The control around it carries the accessibility label. */
function PetDrawing({ petId, state, size }: PetFigureProps) {
  const { ring, fill } = PET_STATE_COLORS[state];
  const pose = POSES[state];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle
        cx={24}
        cy={24}
        r={22.6}
        fill={fill}
        stroke={ring}
        strokeWidth={2.4}
      />
      {petId === 'light' ? (
        <>
          <Circle
            cx={24}
            cy={24}
            r={pose.lightSymbol === '' ? 8 : 13}
            fill={ring}
          />
          {pose.lightSymbol !== '' && (
            <Path
              {...ROUND_STROKE}
              d={pose.lightSymbol}
              stroke={PET_COLORS.white}
              strokeWidth={2.8}
            />
          )}
        </>
      ) : (
        <AnimalFigure animal={ANIMALS[petId]} pose={pose} stateColor={ring} />
      )}
    </Svg>
  );
}

export const PetFigure = memo(PetDrawing);
