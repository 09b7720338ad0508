import { isNineRepeated, listNines, nineNameField, setNineName } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OutlinedInput } from '@/components/forms';
import { useStaffScope } from '@/hooks/staff/useStaffScope';
import { spacing } from '@/theme';

import type { CourseForm } from '../useCourseForm';

interface NineNameFieldProps {
  form: CourseForm;
  nineIndex: number;
}

/** Names a nine, and says where else it is played. */
export default function NineNameField({
  form: { base, draft, editDraft },
  nineIndex,
}: NineNameFieldProps): ReactElement {
  const { id, name = '' } = listNines(draft)[nineIndex] ?? {};
  const otherNames = useStaffScope()
    .courses.filter(
      (course) => course.id !== base.id && course.nines.some((nine) => nine.id === id),
    )
    .map((course) => course.name);

  function getHint(): string {
    if (nineIndex === 1 && isNineRepeated(draft))
      return 'The first nine again. Only its tees, pars and par times can differ.';
    if (otherNames.length > 0)
      return `Also on ${otherNames.join(', ')}. Its map and par times change there too.`;
    return 'Optional. With “Red”, golfers and staff see “Red 4”.';
  }

  return (
    <OutlinedInput
      label="Name of this nine"
      aria-label={`Name of the ${nineIndex === 0 ? 'first' : 'second'} nine`}
      autoCapitalize="words"
      value={name}
      hint={getHint()}
      errorMessage={nineNameField.safeParse(name).error?.issues[0]?.message}
      onChangeText={(text) => editDraft((course) => setNineName(course, nineIndex, text))}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
