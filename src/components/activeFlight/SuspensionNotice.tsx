import { noop } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  Button,
  Card,
  Column,
  IconCircle,
  Overlay,
  Row,
  Text,
  useActionRunner,
} from '@/components/common';
import { useOptionalActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { spacing, useAppTheme } from '@/theme';
import { formatClockTime, joinDetails } from '@/utils';

const INSTRUCTIONS = [
  { icon: 'hand-back-right', text: 'Stop now, mark your ball and follow the staff’s directions.' },
  { icon: 'timer-pause', text: 'Your pace clock is paused.' },
  { icon: 'bell-ring', text: 'You will get a message when play resumes.' },
] as const;

/** Covers every screen from the start of a suspension until the flight acknowledges it. */
export default function SuspensionNotice(): ReactElement | null {
  const { solid: backgroundColor, onSolid: color } = useAppTheme().tones.behind;
  const cachedFlight = useOptionalActiveFlight();
  const { acknowledgeSuspension } = useFlightActions();
  const runAction = useActionRunner();
  const suspension = cachedFlight?.suspension?.isAcknowledged ? null : cachedFlight?.suspension;

  useEffect(() => {
    if (suspension) Keyboard.dismiss();
  }, [suspension]);

  if (!cachedFlight || !suspension) return null;
  const { courseName, utcOffsetMinutes } = cachedFlight.flight;
  const startTime = formatClockTime(suspension.startedAt, utcOffsetMinutes);

  return (
    // Staff rely on the acknowledgement, so the back button must not dismiss the notice.
    <Overlay label="Play is suspended" onDismiss={noop}>
      <SafeAreaView style={[styles.notice, { backgroundColor }]}>
        <StatusBar style="light" />
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <Column role="alert" align="center" gap="sm">
            <IconCircle icon="alert-octagon" tone="behind" size={88} />
            <Text variant="displaySmall" headingLevel={1} align="center" style={{ color }}>
              Play is suspended
            </Text>
            <Text variant="titleSmall" align="center" style={{ color }}>
              {joinDetails(courseName, `since ${startTime}`)}
            </Text>
          </Column>
          <Card>
            <Text variant="headlineMedium">{suspension.reason}</Text>
            {INSTRUCTIONS.map(({ icon, text }) => (
              <Row key={icon} gap="md">
                <IconCircle icon={icon} tone="neutral" />
                <Text style={styles.instruction}>{text}</Text>
              </Row>
            ))}
          </Card>
        </ScrollView>
        <Button
          label="Acknowledge"
          accessibilityLabel="Acknowledge the suspension"
          icon="check"
          size="large"
          variant="floating"
          onPress={() => runAction({ sendRequest: () => acknowledgeSuspension(suspension.id) })}
          style={styles.action}
        />
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.xl },
  instruction: { flex: 1 },
  action: { margin: spacing.xl, marginTop: spacing.sm },
});
