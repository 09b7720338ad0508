import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { EmptyView } from '@/components/common';
import { radii, spacing } from '@/theme';
import { formatPercent } from '@/utils';

interface ImportProgressProps {
  fileName: string;
  uploadedRatio: number;
}

export default function ImportProgress({
  fileName,
  uploadedRatio,
}: ImportProgressProps): ReactElement {
  const isUploaded = uploadedRatio >= 1;
  return (
    <EmptyView
      illustration="map"
      title={isUploaded ? 'Finding the holes…' : `Uploading… ${formatPercent(uploadedRatio)}`}
      message={fileName}
    >
      <View style={styles.track}>
        <ProgressBar
          aria-label="Import progress"
          progress={uploadedRatio}
          indeterminate={isUploaded}
          style={styles.bar}
        />
      </View>
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: spacing.sm },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
