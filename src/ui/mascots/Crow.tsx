import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

const COLORS = {
  body: '#596283',
  belly: '#8C95B5',
  wing: '#414965',
  upperTail: '#4A526F',
  beak: '#E2A63B',
  jaw: '#B87F1E',
  eye: '#FFFFFF',
  pupil: '#1A2033',
  monocle: '#FFD25A',
};

/** Tells the negative version, and so never appears in student mode. */
export function Crow({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 200 200"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M84 146 26 156" stroke={COLORS.wing} strokeWidth={18} />
        <Path d="M84 142 26 132" stroke={COLORS.upperTail} strokeWidth={18} />
        <Path d="M98 166v20h11M122 166v20h11" fill="none" stroke={COLORS.beak} strokeWidth={6.5} />
        <Ellipse cx={108} cy={122} rx={52} ry={50} fill={COLORS.body} />
        <Ellipse cx={124} cy={136} rx={27} ry={29} fill={COLORS.belly} />
        <Path d="M100 108c12 16 2 46-44 46-2-26 20-62 44-46Z" fill={COLORS.wing} />
        <Circle cx={114} cy={66} r={43} fill={COLORS.body} />
        <Path
          d="M96 30c-9-1-15-5-18-11 8-2 15-1 21 2-2-4-2-8-1-12 8 3 14 8 16 16Z"
          fill={COLORS.body}
        />
        <Path d="M146 76c12 0 24 1 34 4-8 7-22 10-35 8Z" fill={COLORS.jaw} />
        <Path d="M147 55c20-2 38 8 46 24-16 0-33 0-48-2-2-7-1-15 2-22Z" fill={COLORS.beak} />
        <Circle cx={123} cy={62} r={14} fill={COLORS.eye} />
        <Circle cx={126} cy={64} r={7.5} fill={COLORS.pupil} />
        <Path d="M108 59a15 15 0 0 1 30 0Z" fill={COLORS.wing} />
        <Circle cx={123} cy={62} r={17} fill="none" stroke={COLORS.monocle} strokeWidth={3.5} />
        <Path d="M106 60 80 54" stroke={COLORS.monocle} strokeWidth={3.5} />
      </Svg>
    </View>
  );
}
