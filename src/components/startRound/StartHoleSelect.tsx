import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { listHoleOptions, Select } from '@/components/forms';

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
  return <Select label="Start on" options={listHoleOptions(holeCount)} {...selectProps} />;
}
