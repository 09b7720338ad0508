import type { ReactElement } from 'react';

import { Card, IconCircle, ListRow } from '@/components/common';
import { useCurrentUser } from '@/hooks/useSession';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatCount, joinDetails } from '@/utils';
import { formatRoles } from '@/utils/roles';

export default function StaffEntryCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const { clubs } = useCurrentUser();
  const [club] = clubs;
  if (!club) return null;

  return (
    <Card isFlush>
      <ListRow
        title="Staff console"
        subtitle={
          clubs.length > 1
            ? formatCount(clubs.length, 'club')
            : joinDetails(club.name, formatRoles(club.roles))
        }
        leading={<IconCircle icon="shield-account" />}
        onPress={() => navigation.navigate('Staff')}
      />
    </Card>
  );
}
