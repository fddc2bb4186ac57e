import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, View } from 'react-native';

/** Keeps the field's label in view above it. */
const LABEL_HEIGHT_POINTS = 48;

/** Scrolls the focused field into view once the keyboard has made this view shorter. */
export function FormScrollView({
  children,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    function revealFocusedField(): void {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, top) => {
        scrollViewRef.current?.scrollTo({ y: top - LABEL_HEIGHT_POINTS });
      });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      <View ref={contentRef} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
