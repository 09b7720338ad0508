import { MS_PER_MINUTE } from '@fairpace/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Suspension, SuspensionAcknowledgements } from '@/api/generated';
import { Notice, useBreakpoint } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import { useSuspensionAcknowledgements } from '@/hooks/messages/useSuspensions';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { spacing } from '@/theme';
import { formatCount, formatStartTime } from '@/utils';

import UnacknowledgedFlightsDialog from '../dialogs/UnacknowledgedFlightsDialog';

interface SuspensionNoticeProps {
  courseId: string;
  suspension: Suspension;
  onFlightPress: (flightId: string) => void;
}

function describeAcknowledgements({
  unacknowledgedFlights: { length },
}: SuspensionAcknowledgements): string {
  if (length === 0) return 'Every flight has acknowledged';
  return `${formatCount(length, 'flight has', 'flights have')} not acknowledged`;
}

function SuspensionNotice({
  courseId,
  suspension,
  onFlightPress,
}: SuspensionNoticeProps): ReactElement {
  const course = useStaffCourse();
  const query = useSuspensionAcknowledgements(courseId, suspension.id);
  const [isListOpen, setIsListOpen] = useState(false);
  const now = useNow(MS_PER_MINUTE);
  const isCompact = useBreakpoint() === 'compact';
  const isComplete = query.data?.unacknowledgedFlights.length === 0;

  function handleFlightPress(flightId: string): void {
    setIsListOpen(false);
    onFlightPress(flightId);
  }

  return (
    <>
      <Notice
        tone="behind"
        icon="weather-lightning"
        title={`Play suspended ${formatStartTime(suspension.startedAt, now, course)}`}
        action={
          isComplete
            ? undefined
            : {
                label: 'See who',
                variant: 'dangerText',
                trailingIcon: 'chevron-right',
                onPress: () => setIsListOpen(true),
                ...(isCompact && { style: styles.compactAction }),
              }
        }
      >
        {suspension.reason}
        {query.data && `\n${describeAcknowledgements(query.data)}`}
      </Notice>
      {isListOpen && (
        <UnacknowledgedFlightsDialog
          query={query}
          onFlightPress={handleFlightPress}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Beside the text, the button would leave it a few words a line.
  compactAction: { width: '100%', marginTop: -spacing.md, marginBottom: -spacing.md },
});

export default memo(SuspensionNotice);
