import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Skeleton, SkeletonList } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import MapPanes from './map/MapPanes';
import { SETUP_TABS } from './setupTabs';

export default function EditorSkeleton(): ReactElement {
  return (
    <>
      <Row gap="xxl" style={styles.tabs}>
        {SETUP_TABS.map(({ key }) => (
          <Skeleton key={key} width={48} />
        ))}
      </Row>
      <MapPanes
        toolbar={<SkeletonList count={1} variant="rows" />}
        map={<Skeleton flex={1} />}
        panel={<SkeletonList count={5} variant="rows" />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
});
