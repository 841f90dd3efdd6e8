import type { ComponentType } from 'react';

/** An icon from `lucide-react-native/icons/*`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

export interface Action {
  label: string;
  onPress(): unknown;
}
