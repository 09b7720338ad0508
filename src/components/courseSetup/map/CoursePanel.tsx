import { type CourseProblem, findMissingPoint } from '@fairpace/domain';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { IconCircle, ListRow } from '@/components/common';

import { formatCoordinates, formatHoleNumbers } from '../courseWording';
import { getProblemView, type SetupTab } from '../setupTabs';
import type { MapEditor } from './useMapEditor';

interface CoursePanelProps {
  editor: MapEditor;
  problems: CourseProblem[];
  onOpenHoles: () => void;
}

function listProblemHoleNumbers(problems: CourseProblem[], tab: SetupTab): number[] {
  const views = problems.map(getProblemView).filter((view) => view.tab === tab);
  return uniq(views.flatMap(({ holeNumber }) => holeNumber ?? []));
}

/** The steps to a publishable course. Each row opens the tool or tab that completes its step. */
export default function CoursePanel({
  editor,
  problems,
  onOpenHoles,
}: CoursePanelProps): ReactElement {
  const { centre, holes } = editor.course;
  const centreProblem = problems.find(({ field }) => field === 'centre');
  const hasLocation = centre !== null || !holes.every(findMissingPoint);
  const mapHoleNumbers = listProblemHoleNumbers(problems, 'map');
  const describeRemaining = (holeNumbers: number[]): string | undefined =>
    holeNumbers.length > 0 ? `To do on ${formatHoleNumbers(holeNumbers)}` : undefined;

  const steps = [
    {
      title: 'Course centre',
      remaining: hasLocation ? centreProblem?.message : 'Not set yet',
      summary: centre ? formatCoordinates(centre) : 'The first tee',
      onPress: () => editor.chooseTarget(hasLocation ? { kind: 'centre' } : null),
    },
    {
      title: 'Tees and greens',
      remaining: describeRemaining(mapHoleNumbers),
      summary: 'All on the map',
      onPress: () => editor.selectHole(mapHoleNumbers[0] ?? 1),
    },
    {
      title: 'Pars and stroke indexes',
      remaining: describeRemaining(listProblemHoleNumbers(problems, 'holes')),
      summary: 'All entered',
      onPress: onOpenHoles,
    },
  ];

  return (
    <>
      {steps.map(({ title, remaining, summary, onPress }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={remaining ?? summary}
          leading={
            remaining ? (
              <IconCircle icon="progress-pencil" tone="warning" />
            ) : (
              <IconCircle icon="check" />
            )
          }
          hasDivider
          onPress={onPress}
        />
      ))}
    </>
  );
}
