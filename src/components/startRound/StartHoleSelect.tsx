import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Nine } from '@/api/generated';
import { listHoleOptions, Select } from '@/components/forms';

interface StartHoleSelectProps {
  holeCount: number;
  nines?: Nine[];
  value: number;
  onChange: (holeNumber: number) => void;
  style?: StyleProp<ViewStyle>;
}

export default function StartHoleSelect({
  holeCount,
  nines,
  ...selectProps
}: StartHoleSelectProps): ReactElement {
  return <Select label="Start on" options={listHoleOptions(holeCount, nines)} {...selectProps} />;
}
