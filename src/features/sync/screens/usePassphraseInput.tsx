import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';

import { strings } from '../strings';

interface PassphraseInput {
  inputProps: Omit<TextInputProps, 'style'>;
  /** Reveals or hides every field that has `inputProps`. */
  visibilityButton: ReactElement;
}

export function usePassphraseInput(
  autoComplete: 'new-password' | 'current-password',
): PassphraseInput {
  const [isRevealed, setIsRevealed] = useState(false);
  return {
    inputProps: {
      secureTextEntry: !isRevealed,
      autoComplete,
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
    },
    visibilityButton: (
      <IconButton
        variant="plain"
        icon={isRevealed ? EyeOff : Eye}
        label={isRevealed ? strings.passphrase.hide : strings.passphrase.show}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
}
