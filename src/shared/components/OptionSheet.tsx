import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { playHaptic } from '@/shared/haptics';
import { iconSize, useTheme } from '@/shared/theme';

import { ColorDot } from './ColorDot';
import { RowContent } from './RowContent';
import { Section } from './Section';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';

export interface Option<T> {
  value: T;
  label: string;
  subtitle?: string;
  icon?: IconComponent;
  dotColor?: string;
}

interface OptionSheetProps<T> extends Omit<SheetProps, 'children'> {
  options: readonly Option<T>[];
  value: T;
  /** Followed by `onDismiss`. */
  onSelect(value: T): void;
  /** Shown below the options. */
  children?: ReactNode;
}

export function OptionSheet<T extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<T>): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet {...sheetProps}>
      <Section>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            accessibilityHint={option.subtitle}
            onPress={() => {
              playHaptic('selection');
              onSelect(option.value);
              sheetProps.onDismiss();
            }}
          >
            <RowContent
              title={option.label}
              subtitle={option.subtitle}
              icon={option.icon}
              leading={option.dotColor && <ColorDot color={option.dotColor} size={12} />}
              trailing={
                option.value === value && <Check size={iconSize.md} color={colors.focusAccent} />
              }
            />
          </Touchable>
        ))}
      </Section>
      {children}
    </Sheet>
  );
}
