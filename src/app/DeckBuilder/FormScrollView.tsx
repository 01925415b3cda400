import { useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from 'react';
import {
  Keyboard,
  ScrollView,
  View,
  type ScrollViewInstance,
  type TextInputInstance,
  type ViewInstance,
} from 'react-native';

const FIELD_LABEL_HEIGHT = 30;

interface FormScrollViewProps {
  inputRef: RefObject<TextInputInstance | null>;
  children: ReactNode;
}

/** Keeps the focused input in view when the keyboard takes part of the scroll view's height. */
export function FormScrollView({ inputRef, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToFocusedInput(): void {
    if (!contentRef.current || !inputRef.current?.isFocused()) return;
    inputRef.current.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - FIELD_LABEL_HEIGHT }),
    );
  }

  // iOS animates the resize after the layout event, and until then clamps a scroll to the old size.
  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
