import { summarizeRound } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RoundSummary } from '@/api/generated';
import { IconButton, LeaderChip, Row, Text } from '@/components/common';
import { spacing } from '@/theme';
import { formatCount, formatLocalDate, formatScoreToPar, joinDetails } from '@/utils';

import ShareDialog from './share/ShareDialog';
import { describeRoundStatus } from './summaryWording';

interface SummaryHeroProps {
  summary: RoundSummary;
  onClose: () => void;
}

export default function SummaryHero({ summary, onClose }: SummaryHeroProps): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  const { totals, card, courseName, playDate, isPersonalBest } = summary;
  const hasScore = totals.thru > 0;

  return (
    <>
      <Row justify="space-between" style={styles.buttons}>
        <IconButton icon="close" label="Close summary" variant="onBrand" onPress={onClose} />
        {hasScore && (
          <IconButton
            icon="share-variant"
            label="Share round"
            variant="onBrand"
            onPress={() => setIsSharing(true)}
          />
        )}
      </Row>
      <Text variant="overline" color="accent" headingLevel={1}>
        {describeRoundStatus(summary)}
      </Text>
      {hasScore ? (
        <Row wrap justify="space-between">
          <Row accessible gap="md" align="baseline">
            <Text variant="displayLarge" color="onBrand">
              {totals.gross}
            </Text>
            <Text variant="displaySmall" color="onBrandVariant">
              {formatScoreToPar(totals.toPar)}
            </Text>
          </Row>
          {isPersonalBest && <LeaderChip label="Your best here" />}
        </Row>
      ) : (
        <Text variant="displayMedium" color="onBrand">
          No score
        </Text>
      )}
      {hasScore && card.playingHandicap !== null && (
        <Text variant="titleMedium" color="onBrand">
          {joinDetails(`Net ${totals.net}`, formatCount(summarizeRound(card).points, 'point'))}
        </Text>
      )}
      <Text color="onBrandVariant">{joinDetails(courseName, formatLocalDate(playDate))}</Text>
      {isSharing && <ShareDialog summary={summary} onDismiss={() => setIsSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginHorizontal: -spacing.md, marginVertical: spacing.xs },
});
