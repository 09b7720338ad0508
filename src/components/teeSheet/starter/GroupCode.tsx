import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TeeSheetGroup } from '@/api/generated';
import { Column, Text } from '@/components/common';
import QrCode from '@/components/common/QrCode';
import { useJoinUrl } from '@/hooks/flights/useJoinUrl';
import { spacing } from '@/theme';

interface GroupCodeProps {
  group: TeeSheetGroup;
  size: number;
}

export default function GroupCode({ group, size }: GroupCodeProps): ReactElement {
  const createJoinUrl = useJoinUrl();
  const hint = group.eventName === null ? 'No account needed.' : 'They then pick their name.';
  return (
    <Column align="center">
      <QrCode value={createJoinUrl(group.code)} label="QR code that joins this group" size={size} />
      <Text selectable variant="headlineLarge" maxFontSizeMultiplier={1} style={styles.code}>
        {group.code}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {group.isCheckedIn
          ? 'A phone has checked in. Partners can scan this too.'
          : `One golfer scans this. ${hint}`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The padding balances the letter spacing after the last character.
  code: { letterSpacing: spacing.xs, paddingLeft: spacing.xs },
});
