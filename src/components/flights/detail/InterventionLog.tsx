import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { InterventionType } from '@/api/generated';
import { Column, IconCircle, type IconName, ListRow, Text } from '@/components/common';
import { useInterventions } from '@/hooks/useInterventions';
import { formatClockTime, joinDetails } from '@/utils';

import SectionMessage from './SectionMessage';
import SectionQueryView from './SectionQueryView';

interface InterventionLogProps {
  flightId: string;
  utcOffsetMinutes: number;
}

const APPEARANCES: Record<InterventionType, { title: string; icon: IconName }> = {
  message: { title: 'Message sent', icon: 'message-text-outline' },
  dispatched: { title: 'Marshal dispatched', icon: 'golf-cart' },
  skip: { title: 'Asked to skip the hole', icon: 'skip-next-outline' },
};

export default function InterventionLog({
  flightId,
  utcOffsetMinutes,
}: InterventionLogProps): ReactElement {
  const query = useInterventions(flightId);

  return (
    <SectionQueryView
      query={query}
      empty={<SectionMessage icon="golf-cart" text="No message, dispatch or skip request." />}
    >
      {(interventions) => (
        <Column>
          {orderBy(interventions, ['at'], ['desc']).map(
            ({ id, type, staffName, holeNumber, at }, index) => (
              <ListRow
                key={id}
                title={APPEARANCES[type].title}
                subtitle={joinDetails(staffName, holeNumber !== null && `Hole ${holeNumber}`)}
                hasDivider={index > 0}
                leading={<IconCircle icon={APPEARANCES[type].icon} tone="neutral" />}
                trailing={<Text variant="titleLarge">{formatClockTime(at, utcOffsetMinutes)}</Text>}
              />
            ),
          )}
        </Column>
      )}
    </SectionQueryView>
  );
}
