import { Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog, type DialogProps } from '@/components/common';
import { spacing } from '@/theme';

export default function CalendarDialog({ children, ...dialogProps }: DialogProps): ReactElement {
  return (
    <Dialog maxWidth={400} {...dialogProps}>
      <View style={styles.calendar}>
        <Suspense>{children}</Suspense>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The calendar fills its parent; this height fits a month of six weeks.
  calendar: { height: 410, marginHorizontal: -spacing.xxl },
});
