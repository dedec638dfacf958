import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

export type MascotPose = 'standing' | 'cheering' | 'thinking' | 'asleep';

/** Rotations of the named parts, in degrees. */
const POSES: Record<MascotPose, { head: number; wing: number; tail: number; jaw: number }> = {
  standing: { head: 0, wing: 0, tail: 0, jaw: 0 },
  cheering: { head: -10, wing: 78, tail: -14, jaw: 20 },
  thinking: { head: -16, wing: -12, tail: -6, jaw: 0 },
  asleep: { head: 18, wing: -6, tail: -22, jaw: 0 },
};

const COLORS = {
  head: '#1A2033',
  body: '#4C84F0',
  belly: '#9CBEFF',
  wing: '#2450B5',
  middleFeather: '#3569D6',
  featherTip: '#DCE8FF',
  beak: '#E5482F',
  jaw: '#B9301C',
  iris: '#FFD25A',
};

interface MagpieProps {
  size: number;
  pose?: MascotPose;
}

/** The Taiwan blue magpie. Its head is nearly black, so on a dark surface use `MagpieAvatar`. */
export function Magpie({ size, pose = 'standing' }: MagpieProps): ReactNode {
  const angles = POSES[pose];
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 200 200"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform={`rotate(${angles.tail} 98 140)`} strokeWidth={17}>
          <Path d="M98 140 15 119M98 138 17 88M100 136 33 62" stroke={COLORS.featherTip} />
          <Path d="M98 140 31 123" stroke={COLORS.wing} />
          <Path d="M98 138 31 97" stroke={COLORS.middleFeather} />
          <Path d="M100 136 44 74" stroke={COLORS.body} />
        </G>
        <Path d="M112 166v20h11M136 166v20h11" fill="none" stroke={COLORS.beak} strokeWidth={6.5} />
        <Ellipse cx={123} cy={124} rx={47} ry={48} fill={COLORS.body} />
        <Ellipse cx={138} cy={137} rx={25} ry={28} fill={COLORS.belly} />
        <Path d="M94 86c14 16 30 33 48 33 14 0 22-18 22-34Z" fill={COLORS.head} />
        <G transform={`rotate(${angles.wing} 108 116)`}>
          <Path d="M116 110c12 16 2 46-44 46-2-26 20-62 44-46Z" fill={COLORS.wing} />
          <Path d="m86 146 9-9M99 143l6-7" stroke={COLORS.featherTip} strokeWidth={4.5} />
        </G>
        <G transform={`rotate(${angles.head} 128 70)`}>
          <Circle cx={128} cy={64} r={42} fill={COLORS.head} />
          <Path
            d="M120 26c-6-5-9-10-8-16 7 1 12 5 15 10 1-5 4-9 9-11 2 6 1 12-2 17Z"
            fill={COLORS.head}
          />
          <Path
            d="M160 72c10 0 20 1 27 4-6 7-17 10-28 8Z"
            fill={COLORS.jaw}
            transform={`rotate(${angles.jaw} 160 74)`}
          />
          <Path d="M160 54c15 0 29 6 37 16-12 4-26 5-39 3-2-6-1-13 2-19Z" fill={COLORS.beak} />
          <Eye pose={pose} />
          <Ellipse cx={126} cy={82} rx={8} ry={5} fill={COLORS.beak} opacity={0.55} />
        </G>
        <PoseMarks pose={pose} />
      </Svg>
    </View>
  );
}

function Eye({ pose }: { pose: MascotPose }): ReactNode {
  if (pose === 'cheering' || pose === 'asleep') {
    const curve = pose === 'cheering' ? 'M127 62q11-16 22 0' : 'M127 57q11 12 22 0';
    return <Path d={curve} fill="none" stroke={COLORS.iris} strokeWidth={6} />;
  }
  const gazeOffset = pose === 'thinking' ? -3.5 : 0;
  return (
    <>
      <Circle cx={138} cy={58} r={14} fill={COLORS.iris} />
      <Circle cx={140 + gazeOffset} cy={58 + gazeOffset} r={8.5} fill={COLORS.head} />
      <Circle cx={143.5 + gazeOffset} cy={54 + gazeOffset} r={3.2} fill="#FFFFFF" />
    </>
  );
}

const POSE_MARKS = {
  cheering: { path: 'M62 40 52 28M78 26l-4-14M176 26l9-11M183 116l12 5', color: COLORS.beak },
  thinking: { path: 'M50 20c2-14 24-13 23 1-1 8-11 8-11 17M62 49v.5', color: COLORS.wing },
  asleep: { path: 'M36 26h20L36 48h20M64 56h12L64 70h12', color: COLORS.wing },
};

function PoseMarks({ pose }: { pose: MascotPose }): ReactNode {
  if (pose === 'standing') return null;
  const { path, color } = POSE_MARKS[pose];
  return <Path d={path} fill="none" stroke={color} strokeWidth={5.5} />;
}
