import type { ReactElement } from 'react';

import { Card, Chip, IconCircle, ListRow } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useDutyClubId } from '@/hooks/duty/useDuty';
import { getStartRouteName } from '@/hooks/navigation/staffRoutes';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { joinDetails } from '@/utils';
import { formatRoles } from '@/utils/roles';

export default function StaffAccessCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const { clubs } = useCurrentUser();
  const dutyClubId = useDutyClubId();
  if (clubs.length === 0) return null;

  return (
    <Card isFlush>
      {clubs.map((club, index) => (
        <ListRow
          key={club.id}
          hasDivider={index > 0}
          leading={<IconCircle icon="golf-cart" tone="leader" />}
          title={club.name}
          subtitle={joinDetails('Staff console', formatRoles(club.roles))}
          trailing={club.id === dutyClubId ? <Chip label="On duty" tone="ok" /> : undefined}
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
