import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

interface ChartTargetProps {
  dataKey: string;
  /** Receives `dataKey` on hover or press, and undefined when the pointer leaves. */
  onSelect: (dataKey: string | undefined) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The pointer target of one data point. Screen readers use the figure's text alternative. */
export default function ChartTarget({
  dataKey,
  onSelect,
  ...viewProps
}: ChartTargetProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onSelect(dataKey)}
      onHoverIn={() => onSelect(dataKey)}
      onHoverOut={() => onSelect(undefined)}
      {...viewProps}
    />
  );
}
