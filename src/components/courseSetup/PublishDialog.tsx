import { listLinkedCourses } from '@fairpace/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Dialog, Notice, Text, useLayoutWidth, useToast } from '@/components/common';
import { FormError } from '@/components/forms';
import { CourseThumbnail } from '@/components/map';
import { usePublishCourse } from '@/hooks/courses/useCourseSetup';
import { useStaffScope } from '@/hooks/staff/useStaffScope';
import { formatList } from '@/utils';

import { describeHoles, formatHoleNumbers } from './courseWording';
import type { CourseForm } from './useCourseForm';

interface PublishDialogProps {
  form: CourseForm;
  onDismiss: () => void;
}

const THUMBNAIL_HEIGHT = 200;

export default function PublishDialog({
  form: { draft, base, isDirty, saveDraft },
  onDismiss,
}: PublishDialogProps): ReactElement {
  const showToast = useToast();
  const { width, onLayout } = useLayoutWidth();
  const publication = usePublishCourse(base.id);
  const submission = useMutation({
    mutationFn: async () => {
      const { revision } = isDirty ? await saveDraft(draft) : base;
      return publication.mutateAsync(revision);
    },
    onSuccess: ({ course }) => {
      onDismiss();
      showToast(`${course.name} is published. Golfers can start a round.`);
    },
  });
  const linkedDraftNames = listLinkedCourses(useStaffScope().courses, base.id)
    .filter(({ id, isPublished }) => id !== base.id && !isPublished)
    .map(({ name }) => name);
  const defaultGreenNumbers = draft.holes
    .filter(({ greenPolygon }) => !greenPolygon)
    .map(({ number }) => number);

  return (
    <Dialog
      title={`Publish ${draft.name}?`}
      description="Golfers can then find the course and start a round. You can keep editing it."
      action={{ label: 'Publish course', isBusy: submission.isPending, onPress: submission.mutate }}
      notice={submission.error && <FormError error={submission.error} />}
      onDismiss={onDismiss}
    >
      <View onLayout={onLayout}>
        <CourseThumbnail holes={draft.holes} width={width} height={THUMBNAIL_HEIGHT} />
      </View>
      <Text variant="titleMedium">{describeHoles(draft.holes)}</Text>
      {defaultGreenNumbers.length > 0 && (
        <Notice>
          On {formatHoleNumbers(defaultGreenNumbers)} the green has only a centre. It gets a round
          outline until you draw one.
        </Notice>
      )}
      {linkedDraftNames.length > 0 && (
        <Notice title={`Still to publish: ${formatList(linkedDraftNames)}`}>
          Golfers and the tee sheet know only published courses. Switch to each one and publish it
          too.
        </Notice>
      )}
    </Dialog>
  );
}
