import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import { scaleTransform, translateTransform } from './zoom-transform';

const DOUBLE_TAP_SCALE = 3;
const FILL_STYLE = { flex: 1 };

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const focalPoint = { x: focalX, y: focalY };
      transform.set(
        scaleTransform(current, current.scale * scaleChange, focalPoint, viewport.get()),
      );
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(
        translateTransform(transform.get(), { x: changeX, y: changeY }, viewport.get()),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const current = transform.get();
      const targetScale = current.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = scaleTransform(current, targetScale, { x, y }, viewport.get());
      transform.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
    });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // A Modal is a separate native window, which the app's gesture root does not cover.
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <Animated.View
          testID="zoom-viewport"
          collapsable={false}
          style={FILL_STYLE}
          onLayout={({ nativeEvent: { layout } }) => viewport.set(layout)}
        >
          <Animated.View testID="zoomed-content" style={[FILL_STYLE, animatedStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              contentFit="contain"
              // A bitmap decoded at the view's size would blur when zoomed.
              allowDownscaling={false}
              style={FILL_STYLE}
            />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
