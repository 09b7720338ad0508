import { isActiveParticipant, isTeamFormat } from '@fairpace/domain';
import { keyBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Participant, StartSheet } from '@/api/generated';
import {
  Card,
  Chip,
  DataTable,
  type DataTableColumn,
  Menu,
  type MenuItem,
  Text,
  TwoLineCell,
  useBreakpoint,
} from '@/components/common';
import { spacing } from '@/theme';
import {
  compareNames,
  formatHandicap,
  formatHandicapIndex,
  joinDetails,
  MISSING_VALUE,
} from '@/utils';

import { listParticipants } from '../flights/startSheet';
import NoMatchView from '../NoMatchView';
import { matchesSearch } from '../search';
import { findTeeSetName } from '../settings/teeSetOptions';
import type { EventProps } from '../types';
import { formatStart, formatTeam } from '../wording';
import ParticipantStatusChip from './ParticipantStatusChip';

interface ParticipantTableProps extends EventProps {
  sheet: StartSheet;
  searchText: string;
  listMenuItems: (participant: Participant) => MenuItem[];
}

function renderAccount({ name, accountName }: Participant): ReactElement {
  if (accountName === null) return <Text color="onSurfaceVariant">Not joined</Text>;
  return (
    <Chip
      label={accountName === name ? 'Joined' : `Joined: ${accountName}`}
      tone="ok"
      icon="cellphone-check"
    />
  );
}

export default function ParticipantTable({
  event,
  course,
  sheet,
  searchText,
  listMenuItems,
}: ParticipantTableProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const flightsById = keyBy(sheet.flights, ({ id }) => id);
  const participants = listParticipants(sheet)
    .filter(({ name, email }) => matchesSearch(`${name} ${email ?? ''}`, searchText))
    .sort(compareNames);

  function formatFlight({ flightId }: Participant): string | undefined {
    const flight = flightsById[flightId ?? ''];
    return flight && formatStart(flight, event);
  }

  function renderPlayer(participant: Participant): ReactElement {
    const { name, email, handicap, status } = participant;
    const summary = joinDetails(
      formatFlight(participant) ?? 'No flight',
      handicap !== null && `Handicap ${formatHandicap(handicap)}`,
    );
    return (
      <TwoLineCell
        title={name}
        detail={isCompact ? summary : (email ?? '')}
        badge={<ParticipantStatusChip status={status} />}
      />
    );
  }

  function renderTeam({ team, flightId }: Participant): ReactElement | string {
    if (team === null) return <Chip label="No team" tone="warning" />;
    const isSplit = listParticipants(sheet).some(
      (other) => other.team === team && other.flightId !== flightId && isActiveParticipant(other),
    );
    return isSplit ? (
      <TwoLineCell title={formatTeam(team)} detail="Split: put them in one flight" />
    ) : (
      formatTeam(team)
    );
  }

  const detailColumns: DataTableColumn<Participant>[] = [
    ...(isTeamFormat(event.format) ? [{ title: 'Team', flex: 1.5, renderCell: renderTeam }] : []),
    {
      title: 'Handicap',
      width: 88,
      variant: 'titleLarge',
      renderCell: ({ handicap }) =>
        handicap === null ? MISSING_VALUE : formatHandicapIndex(handicap),
    },
    {
      title: 'Plays off',
      width: 96,
      variant: 'titleLarge',
      minTableWidth: 900,
      renderCell: ({ playingHandicap }) =>
        playingHandicap === null ? MISSING_VALUE : formatHandicap(playingHandicap),
    },
    {
      title: 'Tee',
      flex: 1.5,
      minTableWidth: 900,
      renderCell: ({ teeSetId, gender }) =>
        joinDetails(
          findTeeSetName(course.teeSets, teeSetId ?? event.teeSetId) ?? MISSING_VALUE,
          gender === 'women' && "Women's",
        ),
    },
    {
      title: 'Flight',
      flex: 1.5,
      renderCell: (participant) =>
        formatFlight(participant) ?? <Chip label="No flight" tone="warning" />,
    },
    { title: 'In the app', flex: 1.5, renderCell: renderAccount },
  ];

  if (participants.length === 0) return <NoMatchView />;
  return (
    <Card isFlush style={styles.card}>
      <DataTable
        isVirtualized
        label="Participants"
        items={participants}
        getKey={({ id }) => id}
        columns={[
          { title: 'Player', flex: 3, renderCell: renderPlayer },
          ...(isCompact ? [] : detailColumns),
          {
            title: 'More',
            width: 48,
            align: 'center',
            renderCell: (participant) => (
              <Menu label={`Actions for ${participant.name}`} items={listMenuItems(participant)} />
            ),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: spacing.xs },
});
