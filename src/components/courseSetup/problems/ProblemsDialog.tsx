import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog, IconCircle, ListRow } from '@/components/common';
import { spacing } from '@/theme';

import { groupProblems } from './problemGroups';
import { getProblemView, type SetupView } from '../setupTabs';
import type { CourseCheck } from '../useCourseSubmission';

interface ProblemsDialogProps {
  check: CourseCheck;
  onOpenView: (view: SetupView) => void;
  onDismiss: () => void;
}

const WORDING = {
  publish: { title: 'Not ready to publish', advice: 'You can save the draft and finish later.' },
  save: { title: 'Not saved yet', advice: 'A course that golfers play has to stay complete.' },
};

/** Each row leads to the first problem of its first hole. */
export default function ProblemsDialog({
  check: { purpose, problems },
  onOpenView,
  onDismiss,
}: ProblemsDialogProps): ReactElement {
  const { title, advice } = WORDING[purpose];

  return (
    <Dialog
      title={title}
      description={`Choose a line to fix it. ${advice}`}
      maxWidth={520}
      onDismiss={onDismiss}
    >
      <View style={styles.list}>
        {groupProblems(problems).map((group) => (
          <ListRow
            key={group.title}
            title={group.title}
            subtitle={group.description}
            leading={<IconCircle icon="alert-outline" tone="warning" />}
            hasDivider
            onPress={() => {
              onDismiss();
              onOpenView(getProblemView(group.firstProblem));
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
