import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component is on screen. */
export function useSplashDismissal(): void {
  useEffect(() => {
    void hideAsync();
  }, []);
}
