import type { ReactElement } from 'react';

import { Card, IconCircle, ListRow } from '@/components/common';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

export default function PrivacyCard(): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Card isFlush>
      <ListRow
        leading={<IconCircle icon="shield-check-outline" />}
        title="Privacy"
        subtitle="What we keep, and who sees it"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        hasDivider
        leading={<IconCircle icon="trash-can-outline" tone="behind" />}
        title="Delete my data"
        tone="behind"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
