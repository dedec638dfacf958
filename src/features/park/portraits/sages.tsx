import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { CHARACTER_COLORS as COLORS } from '../colors';
import { Bust, Mirrored } from './Bust';

function SageFeatures({ hairColor }: { hairColor: string }): ReactNode {
  return (
    <>
      <Path d="M11.5 36C10 11 54 11 52.5 36 46 20 18 20 11.5 36Z" fill={hairColor} />
      <Ellipse cx={32} cy={39} rx={2.2} ry={1.7} fill={COLORS.skinDark} />
      <Path d="M29 44.5a3 3 0 0 0 6 0Z" fill={COLORS.crimson} />
    </>
  );
}

export function Confucius(): ReactNode {
  return (
    <Bust faceColor={COLORS.skin} bodyColor={COLORS.crimson} collarColor={COLORS.brownDark}>
      <Path d="M21 12h22" stroke={COLORS.gingerDark} strokeWidth={2} strokeLinecap="round" />
      <Circle cx={32} cy={13} r={6.5} fill={COLORS.charcoal} />
      <Path d="M22 45h20q0 11-10 17-10-6-10-17Z" fill={COLORS.white} />
      <SageFeatures hairColor={COLORS.gray} />
      <Mirrored>
        <Path d="M32 41q-8-1-11 6 8 1 11-4Z" fill={COLORS.white} />
        <Path d="M28 29q-7-4-11 3 6-1 11-3Z" fill={COLORS.white} />
      </Mirrored>
    </Bust>
  );
}

export function ZhugeLiang(): ReactNode {
  return (
    <Bust faceColor={COLORS.skin} bodyColor={COLORS.blue} collarColor={COLORS.white}>
      <SageFeatures hairColor={COLORS.ink} />
      <Path d="M20 21v-8q0-8 12-8t12 8v8Z" fill={COLORS.blue} />
      <Path d="M27.5 6v13M36.5 6v13M19 20.5h26" stroke={COLORS.navy} strokeWidth={4} />
      <Circle cx={32} cy={20} r={2.3} fill={COLORS.gold} />
      <Path d="M29 50h6l-3 11Z" fill={COLORS.ink} />
      <Mirrored>
        <Path
          d="M30.5 42q-5 0-7 4M21 30q3-2 6-.5"
          stroke={COLORS.ink}
          strokeWidth={1.4}
          strokeLinecap="round"
          fill="none"
        />
      </Mirrored>
    </Bust>
  );
}
