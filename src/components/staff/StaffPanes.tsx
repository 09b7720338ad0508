import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import FactList from '@/components/account/FactList';
import { Card, Row, SectionHeading, useBreakpoint } from '@/components/common';

import { ROLE_FACTS } from './roleFacts';

interface StaffPanesProps {
  /** `footer` explains the roles, on a screen that has no room for them beside the list. */
  renderList: (footer: ReactElement | null) => ReactNode;
}

export default function StaffPanes({ renderList }: StaffPanesProps): ReactElement {
  const isExpanded = useBreakpoint() === 'expanded';
  const roles = (
    <>
      <SectionHeading title="Roles" />
      <FactList facts={Object.values(ROLE_FACTS)} />
    </>
  );

  return (
    <Row flex={1} gap="md" align="flex-start">
      <Card isFlush style={styles.list}>
        {renderList(isExpanded ? null : roles)}
      </Card>
      {isExpanded && <Card style={styles.roles}>{roles}</Card>}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, alignSelf: 'stretch' },
  roles: { width: 360 },
});
