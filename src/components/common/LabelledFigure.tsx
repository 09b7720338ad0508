import type { ReactElement } from 'react';
import { View } from 'react-native';

import Text from './Text';

interface LabelledFigureProps {
  label: string;
  value: string;
}

export default function LabelledFigure({ label, value }: LabelledFigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="headlineMedium">{value}</Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}
