import { getTeePoint, movePoint } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import type { Course } from '@/api/generated';
import { Button, IconButton, Row, Text } from '@/components/common';

import type { Movement } from './useMovement';

interface HoleShortcutsProps {
  course: Course;
  initialHoleNumber: number;
  teeSetId: string | null;
  movement: Movement;
}

const AWAY_DISTANCE_METERS = 5000;

export default function HoleShortcuts({
  course,
  initialHoleNumber,
  teeSetId,
  movement,
}: HoleShortcutsProps): ReactElement | null {
  const [holeIndex, setHoleIndex] = useState(initialHoleNumber - 1);
  const hole = course.holes.at(holeIndex % course.holes.length);
  if (!hole) return null;
  const tee = getTeePoint(hole, teeSetId);

  return (
    <Row justify="space-between" wrap>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label="Previous hole"
          onPress={() => setHoleIndex(holeIndex - 1)}
        />
        <Text variant="titleLarge">Hole {hole.number}</Text>
        <IconButton
          icon="chevron-right"
          label="Next hole"
          onPress={() => setHoleIndex(holeIndex + 1)}
        />
      </Row>
      <Row wrap>
        <Button
          variant="tonal"
          icon="golf-tee"
          label="Tee"
          onPress={() => movement.setPosition(tee)}
        />
        <Button
          variant="tonal"
          icon="flag"
          label="Green"
          onPress={() => movement.setPosition(hole.greenCentre)}
        />
        <Button
          variant="tonal"
          icon="home"
          label="Away"
          onPress={() => movement.setPosition(movePoint(course.centre, AWAY_DISTANCE_METERS, 0))}
        />
        {movement.isWalking ? (
          <Button icon="pause" label="Stop" onPress={movement.stopWalk} />
        ) : (
          <Button
            icon="walk"
            label="Walk"
            onPress={() => movement.startWalk([tee, ...hole.centreLine.slice(1)])}
          />
        )}
      </Row>
    </Row>
  );
}
