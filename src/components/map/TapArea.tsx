import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface TapAreaProps {
  /** `x` and `y` are points from the area's top left corner. */
  onTap: (x: number, y: number) => void;
  children: ReactNode;
}

export default function TapArea({ onTap, children }: TapAreaProps): ReactElement {
  const tap = Gesture.Tap()
    .withTestId('tap-area')
    .runOnJS(true)
    .onStart(({ x, y }) => onTap(x, y));

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
