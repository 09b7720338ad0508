import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeeSheetGroup } from '@/api/generated';
import { Chip, Column, Icon, Menu, type MenuItem, Row, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { joinDetails } from '@/utils';

import { getGroupStatus } from '../groupStatus';
import type { SheetDay } from '../sheetDay';
import { describeRound, formatGroupName, formatPlayers, formatTeeName } from '../sheetWording';
import TimeCell from './TimeCell';

interface GroupRowProps {
  day: SheetDay;
  group: TeeSheetGroup;
  menuItems: MenuItem[];
  /** Puts the status below the names. */
  isNarrow: boolean;
  isSelected: boolean;
  /** For a list that mixes tees. */
  showsTee: boolean;
  onPress: () => void;
}

export default function GroupRow({
  day,
  group,
  menuItems,
  isNarrow,
  isSelected,
  showsTee,
  onPress,
}: GroupRowProps): ReactElement {
  const detail = joinDetails(showsTee && formatTeeName(day, group), describeRound(day, group));
  const status = (
    <Row gap="md" style={!isNarrow && styles.status}>
      <View accessible role="img" aria-label={group.usesCarts ? 'In carts' : 'Walking'}>
        <Icon name={group.usesCarts ? 'golf-cart' : 'walk'} />
      </View>
      <Chip {...getGroupStatus(day, group)} style={styles.chip} />
    </Row>
  );

  return (
    <>
      <Touchable isCurrent={isSelected} onPress={onPress} style={styles.content}>
        <TimeCell teeTime={group.teeTime} utcOffsetMinutes={group.utcOffsetMinutes} />
        <Column flex={1} gap={isNarrow ? 'xs' : undefined}>
          <Text color={group.absence ? 'onSurfaceVariant' : 'onSurface'} numberOfLines={2}>
            {formatPlayers(group)}
          </Text>
          {detail !== '' && (
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
              {detail}
            </Text>
          )}
          {isNarrow && status}
        </Column>
        {!isNarrow && status}
      </Touchable>
      <View style={styles.menu}>
        {menuItems.length > 0 && (
          <Menu label={`Actions for ${formatGroupName(group)}`} items={menuItems} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  status: { width: 228 },
  chip: { flexShrink: 1 },
  menu: { width: MIN_TOUCH_SIZE },
});
