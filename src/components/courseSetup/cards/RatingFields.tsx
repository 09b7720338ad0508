import { courseRatingField, type Rating, slopeField } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/common';

import CardInput from './CardInput';

interface RatingFieldsProps {
  title: string;
  rating: Rating;
  onChange: (changes: Partial<Rating>) => void;
}

const FIELDS = [
  { name: 'courseRating', label: 'Course rating', inputMode: 'decimal', schema: courseRatingField },
  { name: 'slope', label: 'Slope', inputMode: 'numeric', schema: slopeField },
] as const;

export default function RatingFields({ title, rating, onChange }: RatingFieldsProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="titleSmall">{title}</Text>
      <Row gap="sm" align="flex-start">
        {FIELDS.map(({ name, label, inputMode, schema }) => (
          <CardInput
            key={name}
            label={label}
            aria-label={`${label}, ${title}`}
            inputMode={inputMode}
            value={rating[name]}
            errorMessage={schema.nullable().safeParse(rating[name]).error?.issues[0]?.message}
            onChange={([value = null]) => onChange({ [name]: value })}
            style={styles.field}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
