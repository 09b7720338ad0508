import {
  addTeeSet,
  type CourseProblem,
  MAX_TEE_SETS,
  removeTeeSet,
  TEE_COLOURS,
  type TeeSet,
} from '@fairpace/domain';
import { capitalize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  Row,
  SectionHeading,
  Text,
  TileGrid,
  useConfirm,
} from '@/components/common';
import { SelectField, TextField } from '@/components/forms';

import ProblemNotice from './problems/ProblemNotice';
import TeeSwatch from './TeeSwatch';
import type { CourseForm } from './useCourseForm';

interface TeeSetsTabProps {
  form: CourseForm;
  problems: CourseProblem[];
}

const COLOUR_OPTIONS = TEE_COLOURS.map((value) => ({ value, label: capitalize(value) }));

export default function TeeSetsTab({
  form: { control, draft, editDraft },
  problems,
}: TeeSetsTabProps): ReactElement {
  const confirm = useConfirm();
  const { teeSets } = draft;

  async function handleRemove({ id, name }: TeeSet): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove the ${name} tees?`,
      message: 'Their cards and their markers on the map are removed too.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) editDraft((course) => removeTeeSet(course, id));
  }

  return (
    <>
      <SectionHeading
        title="Tee sets"
        subtitle="Each has a card for men and one for women. Enter their ratings under Cards."
        trailing={
          <Button
            label="Add a tee set"
            icon="plus"
            variant="tonal"
            isDisabled={teeSets.length >= MAX_TEE_SETS}
            onPress={() => editDraft((course) => addTeeSet(course, randomUUID()))}
          />
        }
      />
      <TileGrid minTileWidth={300}>
        {teeSets.map((teeSet, index) => (
          // The fields are bound by index, so a card must not follow its tee set to another index.
          <Card key={index} style={styles.card}>
            <Row gap="md">
              <TeeSwatch colour={teeSet.colour} size={28} />
              <Text variant="headlineSmall" headingLevel={3} numberOfLines={1} style={styles.fill}>
                {teeSet.name}
              </Text>
              <IconButton
                icon="trash-can-outline"
                label={`Remove the ${teeSet.name} tees`}
                isDisabled={teeSets.length === 1}
                onPress={() => handleRemove(teeSet)}
              />
            </Row>
            <Row gap="md" align="flex-start">
              <TextField
                control={control}
                name={`teeSets.${index}.name`}
                label="Name"
                style={styles.fill}
              />
              <SelectField
                control={control}
                name={`teeSets.${index}.colour`}
                label="Colour"
                options={COLOUR_OPTIONS}
                style={styles.fill}
              />
            </Row>
          </Card>
        ))}
      </TileGrid>
      <ProblemNotice problems={problems.filter(({ code }) => code === 'repeated_tee_set_name')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxWidth: 700 },
  fill: { flex: 1 },
});
