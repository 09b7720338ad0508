import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ClubhouseLeaderboard } from '@/api/generated';
import { Wordmark } from '@/components/brand';
import { IconButton, Row, Text, useToast } from '@/components/common';
import { useServices } from '@/hooks/useServices';

import { describeLeaders } from '../leaders';
import type { PageRotation } from '../usePageRotation';
import { type BoardLayout, FOOTER_HEIGHT, scaleFont } from './boardLayout';

interface ClubhouseFooterProps {
  leaderboard: ClubhouseLeaderboard;
  layout: BoardLayout;
  rotation: PageRotation;
}

export default function ClubhouseFooter({
  leaderboard,
  layout,
  rotation,
}: ClubhouseFooterProps): ReactElement {
  const { browser } = useServices();
  const showToast = useToast();
  const { pageIndex, pageCount, isPaused } = rotation;
  const fontStyle = scaleFont(18, layout);

  function toggleFullScreen(): void {
    browser
      ?.toggleFullScreen()
      .catch(() => showToast('This browser does not allow full screen.', { isError: true }));
  }

  return (
    <Row style={{ height: FOOTER_HEIGHT * layout.scale }}>
      <Wordmark size={26 * layout.scale} isOnBrand />
      <Text
        variant="titleMedium"
        color="onBrand"
        align="center"
        numberOfLines={1}
        style={[styles.leaders, fontStyle]}
      >
        {pageIndex > 0 && !layout.isNarrow && describeLeaders(leaderboard.event, leaderboard.rows)}
      </Text>
      {pageCount > 1 && (
        <>
          <Text
            variant="titleMedium"
            color="onBrand"
            style={fontStyle}
          >{`Page ${pageIndex + 1} of ${pageCount}`}</Text>
          <IconButton
            variant="onBrand"
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume paging' : 'Pause paging'}
            onPress={rotation.togglePause}
          />
          <IconButton
            variant="onBrand"
            icon="chevron-right"
            isRepeatable
            label="Next page"
            onPress={rotation.showNextPage}
          />
        </>
      )}
      {!layout.isNarrow && (
        <IconButton
          variant="onBrand"
          icon="fullscreen"
          label="Full screen"
          onPress={toggleFullScreen}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  leaders: { flex: 1 },
});
