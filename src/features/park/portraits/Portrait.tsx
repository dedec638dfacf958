import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { CharacterId } from '@/core/park/characters';

import { TabbyCat, TuxedoCat } from './cats';
import { BrownDog, WhiteDog } from './dogs';
import { Confucius, ZhugeLiang } from './sages';

const DRAWINGS: Record<CharacterId, ReactNode> = {
  tabbyCat: <TabbyCat />,
  tuxedoCat: <TuxedoCat />,
  brownDog: <BrownDog />,
  whiteDog: <WhiteDog />,
  confucius: <Confucius />,
  zhugeLiang: <ZhugeLiang />,
};

export function Portrait({
  characterId,
  size,
}: {
  characterId: CharacterId;
  size: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {DRAWINGS[characterId]}
      </Svg>
    </View>
  );
}
