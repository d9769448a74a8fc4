import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 24;
/** Long enough for every invalid field of one submit to be measured. */
const MEASURE_DELAY_MS = 80;

/** Lets an invalid field ask the scroll view around it to bring it into view. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/** Returns the value for `RevealFieldContext`. Of the fields reported together, the topmost wins. */
export function useRevealField(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): (field: View) => void {
  const offsetsRef = useRef<number[]>([]);

  return useCallback(
    (field) => {
      function scrollToTopmostField(): void {
        const y = Math.max(Math.min(...offsetsRef.current) - SCROLL_MARGIN, 0);
        offsetsRef.current = [];
        scrollViewRef.current?.scrollTo({ y });
      }

      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_x, y) => {
        offsetsRef.current.push(y);
        if (offsetsRef.current.length === 1) setTimeout(scrollToTopmostField, MEASURE_DELAY_MS);
      });
    },
    [scrollViewRef, contentRef],
  );
}
