import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ClubRole } from '@/api/generated';
import { Column, IconButton, Menu, type MenuItem, Row, Text } from '@/components/common';
import { spacing, type Tone, useAppTheme } from '@/theme';

import RoleChip from './RoleChip';

interface StaffRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string | null;
  subtitleTone?: Tone;
  roles: ClubRole[];
  menuItems: MenuItem[];
  isBusy: boolean;
}

/** A member or an invitation. In a narrow row, the roles wrap below the name. */
export default function StaffRow({
  leading,
  title,
  subtitle,
  subtitleTone,
  roles,
  menuItems,
  isBusy,
}: StaffRowProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Row gap="md" style={[styles.row, { borderColor: colors.outlineVariant }]}>
      {leading}
      <Row wrap gap="xs" flex={1}>
        <Column style={styles.text}>
          <Text variant="titleMedium">{title}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant" tone={subtitleTone}>
            {subtitle}
          </Text>
        </Column>
        {roles.map((role) => (
          <RoleChip key={role} clubRole={role} />
        ))}
      </Row>
      <Menu
        label={title}
        items={menuItems}
        renderAnchor={(openMenu) => (
          <IconButton
            icon="dots-vertical"
            label={`Actions for ${title}`}
            isBusy={isBusy}
            onPress={openMenu}
          />
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    borderTopWidth: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
