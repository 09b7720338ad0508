import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Select } from '@/components/forms';

interface StartHoleSelectProps {
  holeCount: number;
  value: number;
  onChange: (holeNumber: number) => void;
  style?: StyleProp<ViewStyle>;
}

export default function StartHoleSelect({
  holeCount,
  ...selectProps
}: StartHoleSelectProps): ReactElement {
  const options = range(1, holeCount + 1).map((value) => ({ value, label: `Hole ${value}` }));
  return <Select label="Start on" options={options} {...selectProps} />;
}
