import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

interface LayoutWidth {
  /** The window's width until the first layout. */
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutWidth(): LayoutWidth {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || windowWidth,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
