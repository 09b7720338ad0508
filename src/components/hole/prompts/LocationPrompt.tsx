import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps, useActionRunner } from '@/components/common';
import LocationExplanationDialog from '@/components/location/LocationExplanationDialog';
import { useLocationAccess } from '@/hooks/location/useLocation';
import type { LocationAccess } from '@/services/location/types';

import PromptCard, { type PromptContent } from './PromptCard';

interface LocationPromptProps {
  /** Moves the flight on, which is a manual step without a position. Omitted before the start. */
  advanceAction?: ButtonProps;
}

const PROMPTS: Record<Exclude<LocationAccess, 'granted'>, PromptContent> = {
  undetermined: {
    icon: 'map-marker-radius',
    title: 'See your distances',
    message: 'Location gives you distances and your pace.',
  },
  denied: {
    icon: 'map-marker-off',
    title: 'Location is off',
    message:
      'Turn it on to see distances. You can still keep score and move to the next hole yourself.',
  },
  approximate: {
    icon: 'map-marker-question',
    title: 'Location is approximate',
    message: 'Distances need your exact position. Turn on precise location for Fairpace.',
  },
  services_off: {
    icon: 'crosshairs-off',
    title: 'Location services are off',
    message: 'They are off for the whole phone. Turn them on to see distances.',
  },
};

/** Renders nothing while location is available. */
export default function LocationPrompt({
  advanceAction,
}: LocationPromptProps): ReactElement | null {
  const { access, requestAccess, openSettings } = useLocationAccess();
  const runAction = useActionRunner();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);
  if (access === 'granted') return null;

  function handleAnswer(isAccepted: boolean): void {
    setIsExplaining(false);
    if (isAccepted) runAction({ sendRequest: requestAccess });
  }

  const enableAction =
    access === 'undetermined'
      ? { label: 'Use my location', onPress: () => setIsExplaining(true) }
      : { label: 'Open settings', onPress: () => runAction({ sendRequest: openSettings }) };

  if (isCollapsed) {
    const expandAction = {
      label: 'Get distances',
      icon: PROMPTS[access].icon,
      onPress: () => setIsCollapsed(false),
    };
    return advanceAction ? (
      <PromptCard primaryAction={advanceAction} secondaryAction={expandAction} />
    ) : (
      <Button variant="floating" {...expandAction} />
    );
  }
  return (
    <>
      <PromptCard
        content={PROMPTS[access]}
        primaryAction={enableAction}
        secondaryAction={advanceAction}
        onCollapse={() => setIsCollapsed(true)}
      />
      {isExplaining && <LocationExplanationDialog onAnswer={handleAnswer} />}
    </>
  );
}
