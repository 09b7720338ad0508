import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';
import SponsorManager from '@/components/sponsors/SponsorManager';
import { useStaffScope } from '@/hooks/useStaffScope';

const DEFAULT_HOLE_COUNT = 18;

export default function SponsorsScreen(): ReactElement {
  const { club, courses } = useStaffScope();
  // A club sponsor's hole numbers apply on all of the club's courses.
  const longestCourse = maxBy(courses, ({ holeCount }) => holeCount);

  return (
    <ConsolePage title="Sponsors" subtitle={club.name}>
      <SponsorManager clubId={club.id} holeCount={longestCourse?.holeCount ?? DEFAULT_HOLE_COUNT} />
    </ConsolePage>
  );
}
