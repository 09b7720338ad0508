import { MAX_NAME_LENGTH } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import { EmptyView, SearchField } from '@/components/common';
import GolferMatches from '@/components/golfers/GolferMatches';
import { ConsolePage } from '@/components/layout';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';

export default function GolfersScreen({
  navigation,
  route,
}: StaffScreenProps<'Golfers'>): ReactElement {
  const { id: courseId, clubId } = useStaffCourse();
  const [search, setSearch] = useState(route.params?.search ?? '');

  return (
    <ConsolePage title="Find a golfer" subtitle="In the club's flights and tee sheets">
      <SearchField
        label="Name"
        value={search}
        onChangeText={setSearch}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
      {search.trim() === '' ? (
        <EmptyView
          illustration="search"
          title="Whose round was it?"
          message="Type a name to see their rounds here, and how much of each was waiting."
        />
      ) : (
        <GolferMatches
          clubId={clubId}
          search={search.trim()}
          onOpenGolfer={({ name, userId }) => {
            navigation.setParams({ search });
            navigation.navigate('Golfer', { clubId, courseId, name, ...(userId && { userId }) });
          }}
        />
      )}
    </ConsolePage>
  );
}
