import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

interface SidePanelProps {
  /** A band below the content. */
  caption?: string;
  children: ReactNode;
}

export const SIDE_PANEL_WIDTH = 128;
/** The panel's width is fixed, so that the map is not refitted as the figures change. */
export const SIDE_PANEL_MAX_FONT_SCALE = 1.3;

/** The card at the left of the hole map. */
export default function SidePanel({ caption, children }: SidePanelProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <Card isFlush>
      <Column style={styles.content}>{children}</Column>
      {caption !== undefined && (
        <Text
          variant="labelSmall"
          tone="info"
          align="center"
          maxFontSizeMultiplier={SIDE_PANEL_MAX_FONT_SCALE}
          style={[styles.caption, { backgroundColor: tones.info.tint }]}
        >
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  caption: { padding: spacing.xs },
});
