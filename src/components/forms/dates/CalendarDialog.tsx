import { Suspense, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Dialog, type DialogProps } from '@/components/common';
import { spacing } from '@/theme';

interface CalendarDialogProps extends DialogProps {
  /** True for a calendar that scrolls its months. It is taller, so that the next month shows. */
  isScrolling?: boolean;
}

/** Fits a month of six weeks. */
const MONTH_HEIGHT = 410;
const WINDOW_HEIGHT_RATIO = 0.64;

export default function CalendarDialog({
  isScrolling = false,
  children,
  ...dialogProps
}: CalendarDialogProps): ReactElement {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const height = isScrolling ? windowHeight * WINDOW_HEIGHT_RATIO : MONTH_HEIGHT;

  return (
    <Dialog maxWidth={400} {...dialogProps}>
      {/* The calendar measures itself only once, so a new window width mounts it again. */}
      <View key={windowWidth} style={[styles.calendar, { height }]}>
        <Suspense>{children}</Suspense>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.xxl },
});
