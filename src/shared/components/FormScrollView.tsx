import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '@/shared/theme';

/** Room for the hint or error under a field. */
const FIELD_MARGIN = spacing.huge;

/**
 * Keeps the focused field in view once a `KeyboardAvoidingView` above has shrunk this view. iOS
 * does not do so for a multiline field, and neither system leaves room for the field's error.
 */
export function FormScrollView({
  onScroll,
  ...scrollProps
}: Omit<ScrollViewProps, 'onLayout'>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null!);
  const viewport = useRef({ top: 0, height: 0 });

  function revealFocusedField(): void {
    // The measurement fails for a field of another view, such as a sheet's above this one.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + FIELD_MARGIN - viewport.current.height);
        if (offset > viewport.current.top) scrollRef.current?.scrollTo({ y: offset });
      },
    );
  }

  // The view shrinks before this event on iOS, and after it on Android.
  const handleKeyboardShown = useEffectEvent(revealFocusedField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => {
        viewport.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        if (Keyboard.isVisible()) revealFocusedField();
      }}
    />
  );
}
