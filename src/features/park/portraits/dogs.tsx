import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { CHARACTER_COLORS as COLORS } from '../colors';
import { Bust, Mirrored } from './Bust';

function Snout(): ReactNode {
  return (
    <>
      <Ellipse cx={32} cy={44} rx={9} ry={6.5} fill={COLORS.cream} />
      <Path d="M29 47h6v3a3 3 0 0 1-6 0Z" fill={COLORS.tongue} />
      <Ellipse cx={32} cy={41.5} rx={3.4} ry={2.5} fill={COLORS.ink} />
    </>
  );
}

export function BrownDog(): ReactNode {
  return (
    <Bust faceColor={COLORS.brown} bodyColor={COLORS.brown} collarColor={COLORS.blue}>
      <Ellipse cx={32} cy={32} rx={2.8} ry={11} fill={COLORS.cream} />
      <Snout />
      <Mirrored>
        <Path d="M21 21C9 18 3 34 6 43c2 5 9 3 10-4s2-12 5-18Z" fill={COLORS.brownDark} />
        <Ellipse cx={24} cy={28.5} rx={2.2} ry={1.3} fill={COLORS.cream} />
      </Mirrored>
    </Bust>
  );
}

export function WhiteDog(): ReactNode {
  return (
    <Bust faceColor={COLORS.white} bodyColor={COLORS.white} collarColor={COLORS.red}>
      <Circle cx={23.5} cy={34.5} r={5.5} fill={COLORS.skinDark} />
      <Snout />
      <Mirrored>
        <Path d="M23 19C15 13 4 24 6 32c3 6 14-4 17-13Z" fill={COLORS.charcoal} />
        <Circle cx={29.8} cy={18.5} r={3} fill={COLORS.white} />
      </Mirrored>
    </Bust>
  );
}
