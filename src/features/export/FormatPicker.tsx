import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/shared/components/IconTile';
import { RowContent } from '@/shared/components/RowContent';
import { Section } from '@/shared/components/Section';
import { Touchable } from '@/shared/components/Touchable';
import { iconSize, useTheme } from '@/shared/theme';

import type { ExportFormat } from './buildExportFile';
import { strings } from './strings';

interface FormatPickerProps {
  value: ExportFormat;
  footer?: string;
  onChange(format: ExportFormat): void;
}

const FORMAT_OPTIONS = [
  { format: 'csv', icon: FileSpreadsheet },
  { format: 'pdf', icon: FileChartColumn },
] as const;

export function FormatPicker({ value, footer, onChange }: FormatPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={strings.format}>
      <Section title={strings.format} footer={footer}>
        {FORMAT_OPTIONS.map(({ format, icon }) => {
          const { name, description } = strings.formats[format];
          const isSelected = format === value;
          const Indicator = isSelected ? CircleCheck : Circle;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              accessibilityHint={description}
              onPress={() => onChange(format)}
            >
              <RowContent
                title={name}
                subtitle={description}
                leading={<IconTile icon={icon} tone={isSelected ? 'focus' : 'neutral'} />}
                trailing={
                  <Indicator
                    size={iconSize.lg}
                    color={isSelected ? colors.focusAccent : colors.textSecondary}
                  />
                }
              />
            </Touchable>
          );
        })}
      </Section>
    </View>
  );
}
