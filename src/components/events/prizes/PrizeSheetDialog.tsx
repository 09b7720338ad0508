import { listRankingBases } from '@fairpace/domain';
import { range, upperFirst } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail } from '@/api/generated';
import {
  Column,
  combineQueries,
  Dialog,
  Notice,
  QueryView,
  Row,
  SkeletonList,
  Text,
  TileGrid,
} from '@/components/common';
import { Select, SwitchRow } from '@/components/forms';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { type PrizeOptions, useContests, usePrizes } from '@/hooks/events/usePrizes';
import { usePrint } from '@/hooks/printing/usePrint';
import type { PrizeSection } from '@/services/browser/types';

import { describeEvent } from '../wording';
import { listPrizeSections } from './prizeSections';

interface PrizeSheetDialogProps {
  event: EventDetail;
  onDismiss: () => void;
}

const COUNT_OPTIONS = range(11).map((count) => ({
  value: count,
  label: count === 0 ? 'None' : String(count),
}));

function renderSection({ title, prizes }: PrizeSection): ReactElement {
  return (
    <Column key={title} gap="xs">
      <Text variant="overline" color="onSurfaceVariant" headingLevel={3}>
        {title}
      </Text>
      {prizes.map(({ prize, winner, result }, index) => (
        <Row key={index} gap="md">
          <Text color="onSurfaceVariant" style={styles.prize}>
            {prize}
          </Text>
          <Text variant="titleSmall" style={styles.winner}>
            {winner}
          </Text>
          <Text>{result}</Text>
        </Row>
      ))}
    </Column>
  );
}

export default function PrizeSheetDialog({
  event,
  onDismiss,
}: PrizeSheetDialogProps): ReactElement {
  const printJob = usePrint();
  const unit = useDistanceUnit();
  const hasDivisions = event.divisionRule !== 'none';
  const [, otherBasis] = listRankingBases(event);
  const [options, setOptions] = useState<PrizeOptions>({
    overallCount: hasDivisions ? 0 : 3,
    divisionCount: 3,
    otherBasisCount: 1,
    limit: 'one_per_player',
  });
  const prizesQuery = usePrizes(event.id, options);
  const query = combineQueries(prizesQuery, useContests(event.id));
  const sections = query.data ? listPrizeSections(event, ...query.data, unit) : [];
  const isProvisional = event.status !== 'closed';

  function renderCount(label: string, key: Exclude<keyof PrizeOptions, 'limit'>): ReactElement {
    return (
      <Select
        label={label}
        options={COUNT_OPTIONS}
        value={options[key]}
        onChange={(count) => setOptions({ ...options, [key]: count })}
      />
    );
  }

  return (
    <Dialog
      title="Prize sheet"
      maxWidth={640}
      dismissLabel="Close"
      onDismiss={onDismiss}
      action={{
        label: 'Print',
        icon: 'printer-outline',
        isDisabled: sections.length === 0 || prizesQuery.isPlaceholderData,
        onPress: () =>
          printJob({
            layout: 'prizeSheet',
            title: event.name,
            subtitle: describeEvent(event),
            isProvisional,
            isOnePrizePerPlayer: options.limit === 'one_per_player',
            sections,
          }),
      }}
    >
      <TileGrid minTileWidth={150}>
        {renderCount('Overall prizes', 'overallCount')}
        {hasDivisions && renderCount('Per division', 'divisionCount')}
        {otherBasis && renderCount(`${upperFirst(otherBasis)} prizes`, 'otherBasisCount')}
      </TileGrid>
      <SwitchRow
        label="One prize per player"
        hint="Each takes their best, and the next in line moves up. Contests are separate."
        value={options.limit === 'one_per_player'}
        onChange={(isLimited) =>
          setOptions({ ...options, limit: isLimited ? 'one_per_player' : 'none' })
        }
      />
      {isProvisional && (
        <Notice tone="warning">The event is still open, so these can change.</Notice>
      )}
      <QueryView
        query={query}
        skeleton={<SkeletonList variant="rows" count={3} />}
        isEmpty={() => sections.length === 0}
        empty={<Notice>There are no winners yet.</Notice>}
      >
        {() => sections.map(renderSection)}
      </QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  prize: { minWidth: 64, flexShrink: 1 },
  winner: { flex: 1, minWidth: 96 },
});
