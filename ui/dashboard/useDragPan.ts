// The gesture that carries a lifted card, and leaves every other touch to scrolling and pull to refresh.
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** A touch on the handle that moves less is a tap. */
const SLOP_POINTS = 10;

export function useDragPan(lifted: SharedValue<boolean>): PanGesture {
  const startY = useSharedValue(0);
  return useMemo(() => {
    // iOS scrolls alongside an active pan. On Android the pan would take the touch from the list.
    if (Platform.OS === 'ios') return Gesture.Pan().activeOffsetY([-SLOP_POINTS, SLOP_POINTS]);
    return Gesture.Pan()
      .manualActivation(true)
      .onTouchesDown(({ changedTouches: [touch] }) => {
        if (touch) startY.set(touch.absoluteY);
      })
      .onTouchesMove(({ changedTouches: [touch] }, pan) => {
        if (touch && lifted.get() && Math.abs(touch.absoluteY - startY.get()) > SLOP_POINTS) pan.activate();
      });
  }, [lifted, startY]);
}
