import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { RoundSummary } from '@/api/generated';
import { Button, Row } from '@/components/common';
import { FormError } from '@/components/forms';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useRoundResumption } from '@/hooks/history/useRoundResumption';
import { spacing } from '@/theme';

interface SummaryActionsProps {
  summary: RoundSummary;
}

export default function SummaryActions({ summary }: SummaryActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { canResume, isInPlay, resumption } = useRoundResumption(summary);

  // An effect, because the `Round` route of a reopened round exists only after the next render.
  useEffect(() => {
    if (resumption.isSuccess) navigation.popTo('Round', { screen: 'Hole' });
  }, [resumption.isSuccess, navigation]);

  return (
    <>
      <FormError error={resumption.error} />
      <Row wrap>
        {isInPlay && !canResume && resumption.isIdle && (
          <Button
            label="Back to round"
            variant="outlined"
            size="large"
            onPress={() => navigation.popTo('Round', { screen: 'Hole' })}
            style={styles.button}
          />
        )}
        {(canResume || resumption.isPending) && (
          <Button
            label="Resume round"
            variant="outlined"
            size="large"
            isBusy={resumption.isPending}
            onPress={() => resumption.mutate()}
            style={styles.button}
          />
        )}
        <Button
          label="View scorecard"
          size="large"
          onPress={() => navigation.navigate('PastScorecard', { roundId: summary.id })}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
