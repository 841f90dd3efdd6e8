import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** The side of the square in which every figure is laid out before scaling. */
export const FIGURE_SIZE = 320;

/** Scales a decorative drawing to `size` and hides it from screen readers. */
export function Figure({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <View
        style={{
          width: FIGURE_SIZE,
          height: FIGURE_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          transform: [{ scale: size / FIGURE_SIZE }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
