import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { CHARACTER_COLORS as COLORS } from '../colors';
import { Bust, Mirrored } from './Bust';

function CatFeatures({
  furColor,
  muzzleColor,
}: {
  furColor: string;
  muzzleColor: string;
}): ReactNode {
  return (
    <>
      <Mirrored>
        <Path d="M13 31q-2-13 2-20 9 2 14 10Z" fill={furColor} />
        <Path d="M16 24q-.5-5 1-8.5 4 1.5 6.5 5Z" fill={COLORS.blush} />
        <Ellipse cx={28.8} cy={43} rx={4.4} ry={3.4} fill={muzzleColor} />
        <Path d="M14 39l-8-1.5M15 43l-8 2" stroke={COLORS.white} strokeLinecap="round" />
      </Mirrored>
      <Ellipse cx={32} cy={40} rx={2.2} ry={1.6} fill={COLORS.tongue} />
    </>
  );
}

export function TabbyCat(): ReactNode {
  return (
    <Bust faceColor={COLORS.ginger} bodyColor={COLORS.ginger} collarColor={COLORS.teal}>
      <CatFeatures furColor={COLORS.ginger} muzzleColor={COLORS.cream} />
      <Path
        d="M27.5 23v4M32 22v7M36.5 23v4"
        stroke={COLORS.gingerDark}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Bust>
  );
}

export function TuxedoCat(): ReactNode {
  return (
    <Bust faceColor={COLORS.charcoal} bodyColor={COLORS.charcoal} collarColor={COLORS.red}>
      <Path d="M32 30q2 10 10 15-1 8-10 8t-10-8q8-5 10-15Z" fill={COLORS.white} />
      <CatFeatures furColor={COLORS.charcoal} muzzleColor={COLORS.white} />
      <Mirrored>
        <Circle cx={24} cy={35} r={4.1} fill={COLORS.gold} />
      </Mirrored>
    </Bust>
  );
}
