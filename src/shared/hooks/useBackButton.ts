import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onPress` is defined, Android's Back calls it instead of navigating. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onPress !== undefined;
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
