import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, useTheme } from '@/shared/theme';

/** The selection indicator of a card that acts as a radio button. */
export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Check size={13} color={colors.onAccent} strokeWidth={3.5} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedMark: { borderColor: colors.focusAccent, backgroundColor: colors.focusAccent },
}));
