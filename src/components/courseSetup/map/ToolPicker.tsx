import type { HolePart, TeeSet } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChip, Menu, Row } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { spacing } from '@/theme';

import { getTargetLabel, TARGET_APPEARANCES } from './holeShapes';

interface ToolPickerProps {
  teeSets: TeeSet[];
  onChoose: (part: HolePart) => void;
}

const POINT_TOOLS: HolePart[] = [{ kind: 'tee' }, { kind: 'greenCentre' }];
const DRAWING_TOOLS: HolePart[] = [
  { kind: 'green' },
  { kind: 'fairway' },
  { kind: 'bunker' },
  { kind: 'water' },
  { kind: 'centreLine' },
];

export default function ToolPicker({ teeSets, onChoose }: ToolPickerProps): ReactElement {
  const canDraw = useServices().browser !== null;
  const tools = canDraw ? [...POINT_TOOLS, ...DRAWING_TOOLS] : POINT_TOOLS;
  const menuTools = teeSets.map(({ id }): HolePart => ({ kind: 'teePoint', teeSetId: id }));
  if (canDraw) menuTools.push({ kind: 'teeBox' });

  return (
    <Row wrap rowGap={0} style={styles.tools}>
      {tools.map((part) => {
        const { label, type, icon, tone } = TARGET_APPEARANCES[part.kind];
        return (
          <FilterChip
            key={part.kind}
            label={label}
            icon={icon}
            tone={tone}
            accessibilityLabel={`${type === 'point' ? 'Place' : 'Draw'} ${label.toLowerCase()}`}
            onPress={() => onChoose(part)}
          />
        );
      })}
      <Menu
        label="More tools"
        items={menuTools.map((part) => ({
          label: getTargetLabel(part, teeSets),
          icon: TARGET_APPEARANCES[part.kind].icon,
          onPress: () => onChoose(part),
        }))}
        renderAnchor={(openMenu) => (
          <FilterChip label="More" icon="plus" accessibilityLabel="More tools" onPress={openMenu} />
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
