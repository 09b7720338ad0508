import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import MeterBar from '@/components/charts/MeterBar';
import { EmptyView } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatPercent } from '@/utils';

interface ImportProgressProps {
  fileName: string;
  uploadedRatio: number;
}

export default function ImportProgress({
  fileName,
  uploadedRatio,
}: ImportProgressProps): ReactElement {
  const { colors } = useAppTheme();
  const isUploaded = uploadedRatio >= 1;
  return (
    <EmptyView
      illustration="map"
      title={isUploaded ? 'Finding the holes…' : `Uploading… ${formatPercent(uploadedRatio)}`}
      message={fileName}
    >
      {isUploaded ? (
        <ActivityIndicator aria-label="Import progress" color={colors.primary} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Import progress"
          aria-valuenow={Math.round(uploadedRatio * 100)}
          style={styles.track}
        >
          <MeterBar ratio={uploadedRatio} tone="ok" />
        </View>
      )}
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch' },
});
