import type { ReactElement } from 'react';

import { Column, Dialog, IconCircle, type IconName, Row, Text } from '@/components/common';

interface LocationExplanationDialogProps {
  onAnswer: (isAccepted: boolean) => void;
}

const EXPLANATIONS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'cellphone-lock',
    title: 'It works from your pocket',
    detail: 'Tracking continues with the screen off.',
  },
  {
    icon: 'shield-account',
    title: 'Club staff see your flight',
    detail: 'So does the organiser of your event. Other flights see only your hole and pace.',
  },
  {
    icon: 'flag-checkered',
    title: 'It ends with your round',
    detail: 'Positions away from the course never leave your phone.',
  },
];

/** The app stores require this before the system's location prompt. */
export default function LocationExplanationDialog({
  onAnswer,
}: LocationExplanationDialogProps): ReactElement {
  return (
    <Dialog
      title="Use your location?"
      description="It gives you distances and your pace. Without it you can still keep score."
      dismissLabel="Not now"
      onDismiss={() => onAnswer(false)}
      action={{ label: 'Continue', onPress: () => onAnswer(true) }}
    >
      {EXPLANATIONS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconCircle icon={icon} />
          <Column flex={1}>
            <Text variant="titleMedium">{title}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Dialog>
  );
}
