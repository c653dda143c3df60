import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { create } from 'zustand';

const DIRECTION_THRESHOLD = 12;
const EDGE_DISTANCE = 48;

export const useTabBarStore = create<{ isHidden: boolean }>(() => ({ isHidden: false }));

/** Hides the tab bar on scrolling down, and shows it on scrolling up, at either end, and when a screen gains focus. */
export function useTabBarScrollHandler(): (event: { nativeEvent: NativeScrollEvent }) => void {
  const previousOffsetRef = useRef(0);
  useFocusEffect(useCallback(() => useTabBarStore.setState({ isHidden: false }), []));

  return useCallback(({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distance = contentOffset.y - previousOffsetRef.current;
    if (Math.abs(distance) < DIRECTION_THRESHOLD) {
      return;
    }
    previousOffsetRef.current = contentOffset.y;
    const remainingDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNearEdge = Math.min(contentOffset.y, remainingDistance) < EDGE_DISTANCE;
    useTabBarStore.setState({ isHidden: distance > 0 && !isNearEdge });
  }, []);
}
