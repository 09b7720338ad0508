import type { ReactElement } from 'react';

import { Text } from '@/components/common';
import { useAppTheme } from '@/theme';

import type { PlayerColumn } from './playerColumns';
import ScorecardRow, { MAX_GRID_FONT_SCALE } from './ScorecardRow';

interface ScorecardHeaderRowProps {
  columns: PlayerColumn[];
}

const ROW_HEIGHT = 28;

function renderTitle(title: string): ReactElement {
  return (
    <Text
      variant="labelSmall"
      color="onBrand"
      align="center"
      numberOfLines={title.includes(' ') ? 2 : 1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    >
      {title}
    </Text>
  );
}

export default function ScorecardHeaderRow({ columns }: ScorecardHeaderRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScorecardRow
      hole={renderTitle('Hole')}
      par={renderTitle('Par')}
      strokeIndex={renderTitle('SI')}
      players={columns}
      renderPlayer={({ label }) => renderTitle(label)}
      style={{ minHeight: ROW_HEIGHT, backgroundColor: colors.brandRaised }}
    />
  );
}
