import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ZoomableImage } from './zoomable-image';

jest.useFakeTimers();

describe('ZoomableImage', () => {
  it('zooms about the focal point of a pinch', () => {
    render(<ZoomableImage uri="file:///receipt.jpg" label="Receipt photo" />);
    fireEvent(screen.getByTestId('zoom-viewport'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 800 } },
    });

    const pinchEvents = [1, 1, 1, 2].map((scale) => ({ scale, focalX: 100, focalY: 500 }));
    fireGestureHandler(getByGestureTestId('pinch'), pinchEvents);
    act(() => jest.advanceTimersByTime(100));

    expect(getAnimatedStyle(screen.getByTestId('zoomed-content')).transform).toEqual([
      { translateX: 100 },
      { translateY: -100 },
      { scale: 2 },
    ]);
  });
});
