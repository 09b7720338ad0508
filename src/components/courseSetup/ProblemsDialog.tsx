import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog, IconCircle, ListRow } from '@/components/common';
import { spacing } from '@/theme';
import { formatCount } from '@/utils';

import { describeProblems } from './courseWording';
import { getProblemView, type SetupView } from './setupTabs';
import type { CourseCheck } from './useCourseSubmission';

interface ProblemsDialogProps {
  check: CourseCheck;
  onOpenView: (view: SetupView) => void;
  onDismiss: () => void;
}

const WORDING = {
  publish: { title: 'Not ready to publish', advice: 'You can save the draft and finish later.' },
  save: { title: 'Not saved yet', advice: 'A course that golfers play has to stay complete.' },
};

/** One row for each hole, which leads to the hole's first problem. */
export default function ProblemsDialog({
  check: { purpose, problems },
  onOpenView,
  onDismiss,
}: ProblemsDialogProps): ReactElement {
  const { title, advice } = WORDING[purpose];

  return (
    <Dialog
      title={title}
      description={`${formatCount(problems.length, 'thing')} to fix. ${advice}`}
      maxWidth={520}
      onDismiss={onDismiss}
    >
      <View style={styles.list}>
        {uniqBy(problems, ({ holeNumber }) => holeNumber).map((first) => (
          <ListRow
            key={first.holeNumber}
            title={first.holeNumber === null ? 'Course' : `Hole ${first.holeNumber}`}
            subtitle={describeProblems(
              problems.filter(({ holeNumber }) => holeNumber === first.holeNumber),
            )}
            leading={<IconCircle icon="alert-outline" tone="warning" />}
            hasDivider
            onPress={() => {
              onDismiss();
              onOpenView(getProblemView(first));
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
