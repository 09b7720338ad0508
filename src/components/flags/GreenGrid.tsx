import { listClosedHoleNumbers, listHolesOnDate } from '@fairpace/domain';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  Card,
  combineQueries,
  QueryView,
  Row,
  Skeleton,
  Text,
  TileGrid,
} from '@/components/common';
import { MapAttribution } from '@/components/map';
import { useOfflineCourse } from '@/hooks/courses/useOfflineCourse';
import type { useFlags } from '@/hooks/flags/useFlags';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';

import ConditionsCard from './ConditionsCard';
import GreenCard, { GREEN_MAP_HEIGHT } from './GreenCard';

interface GreenGridProps {
  flagsQuery: ReturnType<typeof useFlags>;
}

const MIN_CARD_WIDTH = 212;

export default function GreenGrid({ flagsQuery }: GreenGridProps): ReactElement {
  const { id: courseId, holeCount } = useStaffCourse();
  const query = combineQueries(flagsQuery, useOfflineCourse(courseId));
  const skeleton = (
    <TileGrid minTileWidth={MIN_CARD_WIDTH}>
      {Array.from({ length: holeCount }, (_, index) => (
        <Card key={index}>
          <Skeleton height={GREEN_MAP_HEIGHT} radius="field" />
          <Skeleton width="50%" />
        </Card>
      ))}
    </TileGrid>
  );

  return (
    <QueryView query={query} skeleton={skeleton}>
      {([{ date, flags }, course]) => (
        <>
          <ConditionsCard course={course} date={date} />
          <Text color="onSurfaceVariant">
            Choose each flag’s spot, and it is saved at once. The front of the green is at the
            bottom.
          </Text>
          <TileGrid key={date} minTileWidth={MIN_CARD_WIDTH}>
            {uniqBy(listHolesOnDate(course, date), ({ id }) => id).map((hole) => (
              <GreenCard
                key={hole.number}
                hole={hole}
                date={date}
                isClosed={listClosedHoleNumbers(course, date).includes(hole.number)}
                isTemporary={!course.holes.includes(hole)}
                savedFlag={
                  flags.find(({ holeNumber }) => holeNumber === hole.number)?.point ?? null
                }
              />
            ))}
          </TileGrid>
          {course.attribution !== null && (
            <Row justify="flex-end">
              <MapAttribution attribution={course.attribution} />
            </Row>
          )}
        </>
      )}
    </QueryView>
  );
}
