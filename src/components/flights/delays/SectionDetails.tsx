import type { ReactElement } from 'react';

import { Button, Column, Notice, Row, Text } from '@/components/common';
import NearestMarshal from '@/components/duty/NearestMarshal';

import type { SectionSummary } from './sectionSummaries';
import SightingRow from './SightingRow';

interface SectionDetailsProps {
  section: SectionSummary;
  utcOffsetMinutes: number;
  onOpenFlight: (flightId: string) => void;
}

export default function SectionDetails({
  section,
  utcOffsetMinutes,
  onOpenFlight,
}: SectionDetailsProps): ReactElement {
  const { explanation, groups, reason, flightsBehind } = section;
  const rearGroup = groups.at(-1);
  const dispatchFlightId =
    groups.findLast(({ isInferred }) => !isInferred)?.id ?? flightsBehind[0]?.id;

  return (
    <Column gap="lg">
      <Notice tone="behind" icon="alert">
        {explanation}
      </Notice>
      {groups.length > 0 && (
        <Column gap="sm">
          <Text variant="overline" color="onSurfaceVariant">
            Which group do you see?
          </Text>
          {groups.map((group) => (
            <SightingRow key={group.id} group={group} utcOffsetMinutes={utcOffsetMinutes} />
          ))}
        </Column>
      )}
      <Column gap="xs">
        <Text variant="overline" color="onSurfaceVariant">
          Why
        </Text>
        <Text>{reason}</Text>
      </Column>
      {dispatchFlightId !== undefined && (
        <NearestMarshal
          key={section.id}
          flightId={dispatchFlightId}
          position={rearGroup?.estimate.position ?? null}
        />
      )}
      {flightsBehind.length > 0 && (
        <Column gap="xs">
          <Text variant="overline" color="onSurfaceVariant">
            Flights behind
          </Text>
          <Row wrap>
            {flightsBehind.map(({ id, label }) => (
              <Button
                key={id}
                label={label}
                accessibilityLabel={`Open the ${label} flight`}
                variant="outlined"
                onPress={() => onOpenFlight(id)}
              />
            ))}
          </Row>
        </Column>
      )}
    </Column>
  );
}
