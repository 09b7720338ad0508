import { type DivisionRule, formatHandicapDivision } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import { Button, Card, Chip, Row } from '@/components/common';
import { Select } from '@/components/forms';
import { formatHandicap } from '@/utils';

import DivisionLimitsDialog from './DivisionLimitsDialog';
import type { SettingsCardProps } from './eventSettings';

const RULE_OPTIONS: { value: DivisionRule; label: string; description: string }[] = [
  { value: 'none', label: 'No divisions', description: 'One ranking for the whole field.' },
  {
    value: 'handicap',
    label: 'By handicap',
    description: "By handicap index. A team uses its players' average.",
  },
  { value: 'gender', label: 'Men and women', description: "By each player's card." },
  {
    value: 'column',
    label: 'From the start list',
    description: "By its Division column, or each participant's own setting.",
  },
];

const DEFAULT_HANDICAP_LIMITS = [12.4, 20.4];

export default function DivisionsCard({
  settings,
  isDisabled,
  onChange,
}: SettingsCardProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { divisionRule, divisionHandicapLimits: limits } = settings;
  const ranges = [
    ...limits.map((limit) => `up to ${formatHandicap(limit)}`),
    `over ${formatHandicap(limits.at(-1) ?? 0)}`,
  ];

  return (
    <Card title="Divisions" subtitle="Each has gross and net standings, from the same cards.">
      <Select
        label="Divide the field"
        options={RULE_OPTIONS}
        value={divisionRule}
        hint={RULE_OPTIONS.find(({ value }) => value === divisionRule)?.description}
        isDisabled={isDisabled}
        onChange={(rule) =>
          onChange({
            divisionRule: rule,
            divisionHandicapLimits: limits.length > 0 ? limits : DEFAULT_HANDICAP_LIMITS,
          })
        }
      />
      {divisionRule === 'handicap' && (
        <Row wrap>
          {limits.length > 0 &&
            ranges.map((range, index) => (
              <Chip key={range} label={`${formatHandicapDivision(index)}: ${range}`} />
            ))}
          <Button
            variant="text"
            label="Change limits"
            isDisabled={isDisabled}
            onPress={() => setIsEditing(true)}
          />
        </Row>
      )}
      {isEditing && (
        <DivisionLimitsDialog
          limits={limits}
          onSave={(divisionHandicapLimits) => onChange({ divisionHandicapLimits })}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
