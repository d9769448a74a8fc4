import { type ReactNode, useRef } from 'react';
import { type HostInstance, type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { PAGE_PADDING } from '@/theme/tokens';

import { RevealFieldContext, useRevealField } from './reveal-field';

/** As tall as its content, until the sheet runs out of height. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<HostInstance | null>(null);
  const scrollOffsetRef = useRef(0);
  const revealField = useRevealField(scrollViewRef, contentRef);

  /** The keyboard shrinks this view, and iOS does not then scroll to the focused input. */
  function revealFocusedView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedViewRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + PAGE_PADDING - layout.height);
      if (y > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedView}
      className="grow-0"
    >
      <View
        ref={contentRef}
        onFocus={(event) => (focusedViewRef.current = event.target)}
        onBlur={() => (focusedViewRef.current = null)}
        className="gap-4 px-4 py-1"
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}
