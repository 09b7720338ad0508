import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChip, Row } from '@/components/common';

import type { Tee } from '../sheetDay';

interface TeeChoiceProps {
  tees: Tee[];
  selectedKey: string;
  onChange: (key: string) => void;
}

export default function TeeChoice({ tees, selectedKey, onChange }: TeeChoiceProps): ReactElement {
  return (
    <Row wrap rowGap={0} style={styles.chips}>
      {tees.map(({ key, name }) => (
        <FilterChip
          key={key}
          label={name}
          isSelected={key === selectedKey}
          onPress={() => onChange(key)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
});
