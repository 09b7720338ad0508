import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import FactList, { type Fact } from '@/components/account/FactList';
import { Dialog } from '@/components/common';

interface LocationExplanationDialogProps {
  purpose?: keyof typeof EXPLANATIONS;
  onAnswer: (isAccepted: boolean) => void;
}

const ROUND_FACTS: Fact[] = [
  {
    icon: 'cellphone-lock',
    title: 'It works from your pocket',
    description: 'Tracking continues with the screen off.',
  },
  {
    icon: 'shield-account',
    title: 'Club staff see your flight',
    description: 'So does the organiser of your event. Other flights see only your hole and pace.',
  },
  {
    icon: 'flag-checkered',
    title: 'It ends with your round',
    description: 'Positions away from the course never leave your phone.',
  },
];

const DUTY_FACTS: Fact[] = [
  {
    icon: 'cellphone-lock',
    title: 'It works from your pocket',
    description: 'Location keeps Fairpace running with the screen off, so that alerts arrive.',
  },
  {
    icon: 'shield-account',
    title: 'Your colleagues see where you are',
    description: 'Only your latest position is kept. Golfers never see it.',
  },
  {
    icon: 'flag-checkered',
    title: 'It ends with your duty',
    description: 'Positions away from the course never leave your phone.',
  },
];

const EXPLANATIONS = {
  round: {
    description: 'It gives you distances and your pace. Without it you can still keep score.',
    facts: ROUND_FACTS,
  },
  duty: {
    description: 'Without it, alerts reach you only while this screen is on.',
    facts: DUTY_FACTS,
  },
};

/** The app stores require this before the system's location prompt. */
export default function LocationExplanationDialog({
  purpose = 'round',
  onAnswer,
}: LocationExplanationDialogProps): ReactElement {
  // Apple rejects an explanation that does not lead to the system's prompt. Google requires a way out.
  const canDecline = Platform.OS !== 'ios';
  return (
    <Dialog
      title="Use your location?"
      description={EXPLANATIONS[purpose].description}
      dismissLabel={canDecline ? 'Not now' : null}
      onDismiss={() => onAnswer(!canDecline)}
      action={{ label: 'Continue', onPress: () => onAnswer(true) }}
    >
      <FactList facts={EXPLANATIONS[purpose].facts} />
    </Dialog>
  );
}
