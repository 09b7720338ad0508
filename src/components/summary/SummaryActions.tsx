import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RoundSummary } from '@/api/generated';
import { Button, Row } from '@/components/common';
import { FormError } from '@/components/forms';
import { useRoundResumption } from '@/hooks/useRoundResumption';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { spacing } from '@/theme';

interface SummaryActionsProps {
  summary: RoundSummary;
}

export default function SummaryActions({ summary }: SummaryActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { canResume, resumption } = useRoundResumption(summary);

  function resumeRound(): void {
    resumption.mutate(undefined, {
      onSuccess: () => navigation.popTo('Round', { screen: 'Hole' }),
    });
  }

  return (
    <>
      <FormError error={resumption.error} />
      <Row wrap>
        {(canResume || resumption.isPending) && (
          <Button
            label="Resume round"
            variant="outlined"
            size="large"
            isBusy={resumption.isPending}
            onPress={resumeRound}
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
