import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type Tone } from '@/shared/theme';

import type { IconComponent } from './types';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'focus', size = 40 }: IconTileProps): ReactElement {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tint,
      }}
    >
      <Icon size={size / 2} color={color} strokeWidth={size > 60 ? 1.5 : 2} />
    </View>
  );
}
