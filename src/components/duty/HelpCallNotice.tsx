import { MS_PER_SECOND } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HelpCall } from '@/api/generated';
import { Button, Column, Icon, Row, Text, useActionRunner } from '@/components/common';
import { HELP_APPEARANCES } from '@/components/help/helpWording';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useNow } from '@/hooks/common/useNow';
import { useClaimHelpCall } from '@/hooks/duty/useMarshallingStatus';
import { spacing, useAppTheme } from '@/theme';
import { formatAge, formatHoleTitle, joinDetails } from '@/utils';

interface HelpCallNoticeProps {
  clubId: string;
  call: HelpCall;
  onOpenFlight: () => void;
}

const CLOCK_INTERVAL_MS = 30 * MS_PER_SECOND;

export default function HelpCallNotice({
  clubId,
  call,
  onOpenFlight,
}: HelpCallNoticeProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const now = useNow(CLOCK_INTERVAL_MS);
  const runAction = useActionRunner();
  const { mutateAsync, isPending } = useClaimHelpCall(clubId, call);
  const { takenBy, holeLabel } = call;
  const tone = takenBy ? 'neutral' : 'behind';
  const { tint, text } = useAppTheme().tones[tone];
  const { label, icon } = HELP_APPEARANCES[call.reason];
  const isOwn = takenBy?.userId === userId;

  return (
    <Row wrap justify="flex-end" rowGap={0} style={[styles.notice, { backgroundColor: tint }]}>
      <Row accessible role="alert" gap="md" style={styles.message}>
        <Icon name={icon} size={24} color={text} />
        <Column flex={1}>
          <Text variant="titleSmall" tone={tone}>
            Call for help: {label.toLowerCase()}
          </Text>
          <Text variant="bodySmall" tone={tone}>
            {joinDetails(
              call.callerName,
              holeLabel !== null && formatHoleTitle(holeLabel),
              formatAge(call.calledAt, now),
              takenBy && `Taken by ${isOwn ? 'you' : takenBy.name}`,
            )}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          variant="text"
          label="Show"
          accessibilityLabel="Show the calling flight"
          onPress={onOpenFlight}
        />
        {(!takenBy || isOwn) && (
          <Button
            variant={isOwn ? 'outlined' : 'danger'}
            label={isOwn ? 'Hand back' : 'I will go'}
            isBusy={isPending}
            onPress={() => runAction({ sendRequest: () => mutateAsync(!isOwn) })}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
