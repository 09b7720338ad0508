import { getScoringMethod, isTeamFormat } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Card } from '@/components/common';
import { SwitchRow } from '@/components/forms';

import type { SettingsCardProps } from './eventSettings';

export default function RankingRulesCard({
  settings,
  isDisabled,
  onChange,
}: SettingsCardProps): ReactElement | null {
  const scoringMethod = getScoringMethod(settings);
  if (scoringMethod === 'fairways') return null;

  return (
    <Card title="Ranking">
      <SwitchRow
        label="Countback"
        hint="Equal scores are decided on the last nine, six, three and one. When this is off, they share a position."
        value={settings.isCountbackEnabled}
        isDisabled={isDisabled}
        onChange={(isCountbackEnabled) => onChange({ isCountbackEnabled })}
      />
      {scoringMethod === 'strokes' && (
        <SwitchRow
          label="Maximum score"
          hint="A pick-up counts as net double bogey. When this is off, it makes the card a no-return."
          value={settings.isMaximumScore}
          isDisabled={isDisabled}
          onChange={(isMaximumScore) => onChange({ isMaximumScore })}
        />
      )}
      {isTeamFormat(settings.format) && (
        <SwitchRow
          label="Public team names"
          hint="Every golfer's phone shows the team names that you typed or imported. When this is off, other flights' teams are numbers."
          value={settings.areTeamNamesPublic}
          isDisabled={isDisabled}
          onChange={(areTeamNamesPublic) => onChange({ areTeamNamesPublic })}
        />
      )}
    </Card>
  );
}
