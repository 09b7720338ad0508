import { applySuggestedPars, findMissingPoint, listParSuggestions } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';

import { describeParSuggestions } from './courseWording';
import type { CourseForm } from './useCourseForm';

interface SuggestedParsNoticeProps {
  form: CourseForm;
}

/** Appears once every hole is on the map, so that it does not move the map while holes are placed. */
export default function SuggestedParsNotice({
  form: { draft, editDraft },
}: SuggestedParsNoticeProps): ReactElement | null {
  const suggestions = listParSuggestions(draft.holes);
  if (suggestions.length === 0 || draft.holes.some(findMissingPoint)) return null;
  const isSingle = suggestions.length === 1;

  return (
    <Notice
      tone="warning"
      icon="auto-fix"
      title={`Check ${isSingle ? 'this par' : 'these pars'} against your scorecard`}
      action={{
        label: isSingle ? 'Use this par' : 'Use these pars',
        onPress: () =>
          editDraft((course) => ({ ...course, holes: applySuggestedPars(course.holes) })),
      }}
    >
      {describeParSuggestions(suggestions)}
    </Notice>
  );
}
