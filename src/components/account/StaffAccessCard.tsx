import type { ReactElement } from 'react';

import type { UserClub } from '@/api/generated';
import { Card, IconCircle, ListRow } from '@/components/common';
import { getStartRouteName } from '@/navigation/staff/staffRoutes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { joinDetails } from '@/utils';
import { formatRoles } from '@/utils/roles';

interface StaffAccessCardProps {
  clubs: UserClub[];
}

export default function StaffAccessCard({ clubs }: StaffAccessCardProps): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Card isFlush>
      {clubs.map((club, index) => (
        <ListRow
          key={club.id}
          hasDivider={index > 0}
          leading={<IconCircle icon="golf-cart" tone="leader" />}
          title={club.name}
          subtitle={joinDetails('Staff console', formatRoles(club.roles))}
          onPress={() =>
            navigation.navigate('Staff', {
              screen: getStartRouteName(club),
              params: { clubId: club.id },
            })
          }
        />
      ))}
    </Card>
  );
}
