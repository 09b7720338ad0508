import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Menu, type ChoiceOption } from '@/components/common';

import PickerInput from './PickerInput';

export interface SelectOption<Value> extends ChoiceOption<Value> {
  description?: string;
}

interface SelectProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  hint?: string;
  errorMessage?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A drop-down choice without a form binding. */
export default function Select<Value>({
  options,
  value,
  onChange,
  style,
  ...inputProps
}: SelectProps<Value>): ReactElement {
  const items = options.map(({ value: optionValue, ...option }) => ({
    ...option,
    isSelected: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
  const text = items.find((item) => item.isSelected)?.label ?? '';

  return (
    <View style={style}>
      <Menu
        label={inputProps.label}
        items={items}
        renderAnchor={(openMenu) => (
          <PickerInput {...inputProps} text={text} icon="chevron-down" onPress={openMenu} />
        )}
      />
    </View>
  );
}
