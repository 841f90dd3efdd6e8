import type { ReactElement } from 'react';

import { ClockDigits } from '@/features/timer/dial/ClockDigits';
import { Dial } from '@/features/timer/dial/Dial';

const DIAL_SIZE = 292;

export function FocusFigure(): ReactElement {
  return (
    <Dial size={DIAL_SIZE} phase="focus" progress={0.72}>
      <ClockDigits seconds={25 * 60} dialSize={DIAL_SIZE} />
    </Dial>
  );
}
