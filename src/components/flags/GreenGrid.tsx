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
import { useCourse } from '@/hooks/useCourse';
import type { useFlags } from '@/hooks/useFlags';
import { useStaffCourse } from '@/hooks/useStaffScope';

import GreenCard, { GREEN_MAP_HEIGHT } from './GreenCard';

interface GreenGridProps {
  flagsQuery: ReturnType<typeof useFlags>;
}

const MIN_CARD_WIDTH = 212;

export default function GreenGrid({ flagsQuery }: GreenGridProps): ReactElement {
  const { id: courseId, holeCount } = useStaffCourse();
  const query = combineQueries(flagsQuery, useCourse(courseId));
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
          <Text color="onSurfaceVariant">
            Choose each flag’s spot, and it is saved at once. The front of the green is at the
            bottom.
          </Text>
          <TileGrid key={date} minTileWidth={MIN_CARD_WIDTH}>
            {course.holes.map((hole) => (
              <GreenCard
                key={hole.number}
                hole={hole}
                date={date}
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
