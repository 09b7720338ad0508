import type { ReactElement } from 'react';

import type { TeeTimeOffer } from '@/api/generated';
import {
  Card,
  Column,
  EmptyView,
  FilterChip,
  IconCircle,
  type IconName,
  Row,
  Text,
} from '@/components/common';
import TeeSetChoice from '@/components/players/TeeSetChoice';

import GroupFields from './GroupFields';
import TeeTimeChoice from './TeeTimeChoice';
import { type OfferForm, UNLISTED_PLAYER_ID } from './useOfferForm';

interface OfferFieldsProps {
  offer: TeeTimeOffer;
  form: OfferForm;
  /** Tees matter only to a golfer with a handicap. */
  hasTeeChoice: boolean;
}

const BENEFITS: [IconName, string][] = [
  ['map-marker-radius', 'Distances to every green and hazard'],
  ['clock-outline', 'The club sees where your group is, until the round ends'],
  ['weather-lightning', 'You hear at once if play is suspended'],
];

export default function OfferFields({ offer, form, hasTeeChoice }: OfferFieldsProps): ReactElement {
  const { source, teeTimes, players } = offer;
  if (teeTimes.length === 0) {
    return (
      <Card>
        <EmptyView
          illustration="flag"
          title="No tee times in the next hour"
          message="Scan again closer to your time, or ask the starter for your group's code."
        />
      </Card>
    );
  }

  const playerOptions = [...players, { id: UNLISTED_PLAYER_ID, name: 'Not listed' }];
  return (
    <>
      <Card title={source === 'poster' ? 'Which is your tee time?' : 'Your tee time'}>
        <TeeTimeChoice teeTimes={teeTimes} value={form.teeTime} onChange={form.selectTeeTime} />
        {form.group && <GroupFields value={form.group} onChange={form.changeGroup} />}
        {hasTeeChoice && form.teeTime && (
          <TeeSetChoice
            teeSets={form.teeTime.teeSets}
            value={form.teeSetId}
            onChange={form.selectTeeSet}
          />
        )}
        {players.length > 0 && (
          <Column>
            <Text variant="labelMedium" color="onSurfaceVariant">
              {form.isPlayerRequired ? 'Tap your name' : 'Tap your name to score for the group'}
            </Text>
            <Row wrap gap="sm" rowGap={0}>
              {playerOptions.map(({ id, name }) => (
                <FilterChip
                  key={id}
                  label={name}
                  icon={id === form.playerId ? 'check' : undefined}
                  isSelected={id === form.playerId}
                  onPress={() => form.selectPlayer(id)}
                />
              ))}
            </Row>
          </Column>
        )}
      </Card>
      {BENEFITS.map(([icon, text]) => (
        <Row key={icon} gap="md">
          <IconCircle icon={icon} />
          <Column flex={1}>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </>
  );
}
