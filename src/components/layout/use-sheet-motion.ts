import { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  type GestureResponderHandlers,
  PanResponder,
  useWindowDimensions,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

const DRAG_CLOSE_DISTANCE = 90;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in on mount, and calls `onClose` when it is dragged down far enough. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : height / 2));

  useEffect(() => slideToRest(translateY), [translateY]);

  const { panHandlers } = PanResponder.create({
    // Modal claims any touch that starts unclaimed, after which its children get no move events.
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, gesture) => translateY.setValue(Math.max(gesture.dy, 0)),
    onPanResponderEnd: (_event, gesture) => {
      slideToRest(translateY);
      if (gesture.dy > DRAG_CLOSE_DISTANCE) onClose();
    },
  });

  return { translateY, dragHandlers: panHandlers };
}

function slideToRest(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: MOTION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}
