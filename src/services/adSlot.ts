import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface AdSlotProps {
  audience: 'general' | 'unrestricted';
  /** The spacing around an ad. A slot with no ad renders nothing, and so takes no space. */
  style: StyleProp<ViewStyle>;
}

export type AdSlot = ComponentType<AdSlotProps>;
