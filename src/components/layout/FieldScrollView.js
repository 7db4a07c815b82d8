import { createContext, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../../styles/tokens.js';

/** A text field calls this with its view when it gains focus, and with null when it loses it. */
export const FocusedFieldContext = createContext(() => {});

/** A ScrollView that keeps the focused text field in view when the keyboard shrinks it. */
export function FieldScrollView({ children, onScroll, ...scrollProps }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [focusedField, setFocusedField] = useState(null);

  function trackScrollOffset(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function revealFocusedField({ nativeEvent: { layout } }) {
    const scrollView = scrollViewRef.current;
    focusedField?.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const minOffset = Math.min(top, top + height + SPACING.section - layout.height);
      if (scrollOffsetRef.current < minOffset) {
        scrollView.scrollTo({ y: minOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={trackScrollOffset}
      onLayout={revealFocusedField}
      {...scrollProps}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
