import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';
import SponsorManager from '@/components/sponsors/SponsorManager';
import { useStaffScope } from '@/hooks/staff/useStaffScope';

export default function SponsorsScreen(): ReactElement {
  const { club, courses } = useStaffScope();

  return (
    <ConsolePage title="Sponsors" subtitle={club.name}>
      <SponsorManager clubId={club.id} courses={courses} />
    </ConsolePage>
  );
}
