import type { ReactElement } from 'react';

import { IconCircle, ListRow } from '@/components/common';

import type { SectionSummary } from './sectionSummaries';

interface SectionRowProps {
  section: SectionSummary;
  isSelected: boolean;
  onPress: (sectionId: string) => void;
}

export default function SectionRow({
  section,
  isSelected,
  onPress,
}: SectionRowProps): ReactElement {
  return (
    <ListRow
      title={`Delay on ${section.holesText}`}
      subtitle={section.description}
      tone="behind"
      hasDivider
      isSelected={isSelected}
      onPress={() => onPress(section.id)}
      leading={<IconCircle icon="alert" tone="behind" />}
    />
  );
}
