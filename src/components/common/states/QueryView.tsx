import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { QueryState } from '@/api/queryState';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { spacing } from '@/theme';

import EmptyView from './EmptyView';
import ErrorView from './ErrorView';
import ForbiddenView from './ForbiddenView';
import LoadingView from './LoadingView';
import OfflineNotice from './OfflineNotice';
import SkeletonList from './SkeletonList';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Leaves a screen whose content is forbidden or no longer exists. */
  onBack?: () => void;
  pendingSummary?: string;
  /** Adds margins to the skeleton and the offline notice, for a parent without padding. */
  isInset?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, forbidden, not-found, error, offline or empty state, or the content. */
export default function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  isEmpty,
  empty,
  onBack,
  pendingSummary,
  isInset = false,
  children,
}: QueryViewProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, refetch, isOutdated = false } = query;
  const hasError = error !== null && !query.isFetchNextPageError;
  const errorCode = getErrorCode(error);

  // These two take precedence over cached data, which the user may no longer see.
  if (errorCode === 'forbidden') return <ForbiddenView onBack={onBack} />;
  if (errorCode === 'not_found') {
    return (
      <EmptyView
        illustration="search"
        title="Not found"
        message={getErrorMessage(error)}
        action={onBack && { label: 'Go back', icon: 'arrow-left', onPress: onBack }}
      />
    );
  }

  if (data !== undefined) {
    return (
      <>
        {(!isOnline || hasError || isOutdated) && (
          <OfflineNotice
            // Restarts its clock, which can lag after the device has slept.
            key={String(isOutdated)}
            updatedAt={query.dataUpdatedAt}
            isOutdated={isOutdated}
            pendingSummary={pendingSummary}
            onRetry={refetch}
            style={isInset && styles.insetNotice}
          />
        )}
        {isEmpty?.(data) ? empty : children(data)}
      </>
    );
  }

  if (!isOnline) {
    return (
      <EmptyView
        illustration="offline"
        title="You are offline"
        message="This will load as soon as you have a connection."
      />
    );
  }
  if (hasError) return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;
  return (
    <View style={[styles.skeleton, isInset && styles.insetSkeleton]}>
      <LoadingView>{skeleton}</LoadingView>
    </View>
  );
}

const styles = StyleSheet.create({
  insetNotice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  skeleton: { flexGrow: 1 },
  insetSkeleton: { padding: spacing.lg },
});
