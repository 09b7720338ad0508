import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Wordmark } from '@/components/brand';
import { IconButton, Row, Text, useToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';

import type { PageRotation } from '../usePageRotation';
import { type BoardLayout, FOOTER_HEIGHT, scaleFont } from './boardLayout';

interface ClubhouseFooterProps {
  footnote: string | undefined;
  layout: BoardLayout;
  rotation: PageRotation;
}

export default function ClubhouseFooter({
  footnote,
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
        numberOfLines={2}
        style={[styles.footnote, fontStyle]}
      >
        {!layout.isNarrow && footnote}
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
  footnote: { flex: 1 },
});
