import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutHeight {
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutHeight(initialHeight: number): LayoutHeight {
  const [height, setHeight] = useState(initialHeight);
  return {
    height,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A navigator lays out a hidden screen at size 0.
      if (layout.width > 0) setHeight(layout.height);
    },
  };
}
