import { range, sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CourseSummary, Sponsor } from '@/api/generated';
import {
  Button,
  type ButtonProps,
  Card,
  EmptyView,
  QueryView,
  Skeleton,
  useBreakpoint,
} from '@/components/common';
import { type SponsorScope, useManagedSponsors } from '@/hooks/sponsors/useSponsors';
import { spacing } from '@/theme';

import { listHoleGroups } from './holeGroups';
import SponsorCard from './SponsorCard';
import SponsorDialog from './SponsorDialog';

interface SponsorManagerProps extends SponsorScope {
  /** The courses whose holes can be sponsored. */
  courses: CourseSummary[];
  isReadOnly?: boolean;
}

const CELL_WIDTHS = { compact: '100%', medium: '50%', expanded: '33.33%' } as const;
const SKELETON_CARD_COUNT = 3;
const CLUB_NOTE = 'Where an event has its own sponsor, its golfers see that one.';
const EVENT_NOTE = "Where this event has no sponsor, golfers see the club's.";

/** Lists and edits a club's or an event's sponsors. Its parent scrolls. */
export default function SponsorManager({
  courses,
  isReadOnly = false,
  ...scope
}: SponsorManagerProps): ReactElement {
  const query = useManagedSponsors(scope);
  const width = CELL_WIDTHS[useBreakpoint()];
  const [dialog, setDialog] = useState<{ sponsor?: Sponsor } | null>(null);
  const holeGroups = listHoleGroups(courses);
  const holeCount = sumBy(holeGroups, ({ holes }) => holes.length);
  const note = scope.eventId ? EVENT_NOTE : CLUB_NOTE;
  const addAction: ButtonProps | undefined = isReadOnly
    ? undefined
    : { label: 'Add sponsor', icon: 'plus', onPress: () => setDialog({}) };

  return (
    <>
      <QueryView
        query={query}
        skeleton={
          <View style={styles.grid}>
            <View style={[styles.cell, styles.summary]}>
              <Skeleton height={80} radius="card" />
            </View>
            {range(SKELETON_CARD_COUNT).map((index) => (
              <View key={index} style={[styles.cell, { width }]}>
                <Skeleton height={168} radius="card" />
              </View>
            ))}
          </View>
        }
        isEmpty={(sponsors) => sponsors.length === 0}
        empty={
          <EmptyView
            illustration="trophy"
            title="No sponsors yet"
            message={`A sponsor's logo appears on the holes or the leaderboard you choose. ${note}`}
            action={addAction}
          />
        }
      >
        {(sponsors) => (
          <View style={styles.grid}>
            <View style={[styles.cell, styles.summary]}>
              <Card
                title={`${sumBy(sponsors, ({ holeIds }) => holeIds.length)} of ${holeCount} holes sponsored`}
                subtitle={note}
                trailing={addAction && <Button {...addAction} />}
              />
            </View>
            {sponsors.map((sponsor) => (
              <View key={sponsor.id} style={[styles.cell, { width }]}>
                <SponsorCard
                  scope={scope}
                  sponsor={sponsor}
                  holeGroups={holeGroups}
                  isReadOnly={isReadOnly}
                  onEdit={() => setDialog({ sponsor })}
                />
              </View>
            ))}
          </View>
        )}
      </QueryView>
      {dialog && (
        <SponsorDialog
          scope={scope}
          holeGroups={holeGroups}
          sponsor={query.data?.find(({ id }) => id === dialog.sponsor?.id) ?? dialog.sponsor}
          sponsors={query.data ?? []}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  summary: { width: '100%' },
});
