import { type CardHole, CONTEST_TYPES, type ContestType, getHoleLabel } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button, Card, IconButton, Menu, Row, Text } from '@/components/common';
import { CONTEST_NAMES, formatHoleTitle, type NamedNines } from '@/utils';

import { formatContest } from '../wording';
import type { SettingsCardProps } from './eventSettings';

interface ContestsCardProps extends SettingsCardProps {
  /** The holes that the event plays. */
  holes: CardHole[];
  course: NamedNines;
}

const PAR_ORDERS: Record<ContestType, number> = { nearest_pin: 1, longest_drive: -1 };

export default function ContestsCard({
  settings: { contests },
  holes,
  course,
  isDisabled,
  onChange,
}: ContestsCardProps): ReactElement {
  const freeHoles = holes.filter(({ number }) =>
    contests.every(({ holeNumber }) => holeNumber !== number),
  );

  function renderAddMenu(type: ContestType): ReactElement {
    const items = sortBy(freeHoles, [({ par }) => par * PAR_ORDERS[type]]).map(
      ({ number, par }) => ({
        label: formatHoleTitle(getHoleLabel(course, number)),
        description: `Par ${par}`,
        onPress: () =>
          onChange({
            contests: sortBy([...contests, { holeNumber: number, type }], ['holeNumber']),
          }),
      }),
    );
    return (
      <Menu
        key={type}
        label={CONTEST_NAMES[type]}
        items={items}
        renderAnchor={(openMenu) => (
          <Button
            variant="tonal"
            icon="plus"
            label={CONTEST_NAMES[type]}
            isDisabled={isDisabled || items.length === 0}
            onPress={openMenu}
          />
        )}
      />
    );
  }

  return (
    <Card
      title="Contests"
      subtitle="Phones ask for a distance on these holes, and show the mark to beat."
    >
      {contests.map((contest) => (
        <Row key={contest.holeNumber} justify="space-between">
          <Text variant="titleMedium">{formatContest(contest, course)}</Text>
          <IconButton
            icon="close"
            label={`Remove ${formatContest(contest, course)}`}
            isDisabled={isDisabled}
            onPress={() => onChange({ contests: contests.filter((other) => other !== contest) })}
          />
        </Row>
      ))}
      <Row wrap>{CONTEST_TYPES.map(renderAddMenu)}</Row>
    </Card>
  );
}
