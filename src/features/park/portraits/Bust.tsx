import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { CHARACTER_COLORS as COLORS } from '../colors';

interface BustProps {
  faceColor: string;
  bodyColor: string;
  collarColor: string;
  /** The features that lie over the face and under the eyes. */
  children: ReactNode;
}

/** The shoulders, face and eyes that all portraits share, in a 64 by 64 view box. */
export function Bust({ faceColor, bodyColor, collarColor, children }: BustProps): ReactNode {
  return (
    <G>
      <Ellipse cx={32} cy={66} rx={18} ry={17} fill={bodyColor} />
      <Path
        d="M21 51q11 9 22 0"
        stroke={collarColor}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      <Ellipse cx={32} cy={36} rx={20} ry={17} fill={faceColor} />
      {children}
      {[-1, 1].map((side) => (
        <G key={side}>
          <Ellipse cx={32 + side * 13.5} cy={41} rx={2.8} ry={1.8} fill={COLORS.blush} />
          <Ellipse cx={32 + side * 8} cy={35} rx={2.4} ry={3} fill={COLORS.ink} />
          <Circle cx={31.3 + side * 8} cy={33.9} r={0.9} fill={COLORS.white} />
        </G>
      ))}
    </G>
  );
}

/** Draws `children`, and their mirror image across the face's center line. */
export function Mirrored({ children }: { children: ReactNode }): ReactNode {
  return (
    <G>
      {children}
      <G transform="matrix(-1 0 0 1 64 0)">{children}</G>
    </G>
  );
}
