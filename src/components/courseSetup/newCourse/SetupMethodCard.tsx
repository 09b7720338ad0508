import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  type ButtonProps,
  Card,
  Chip,
  Column,
  Icon,
  Row,
  SectionHeading,
  Text,
} from '@/components/common';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import SetupMethodPicture, { type SetupMethod } from './SetupMethodPicture';

interface SetupMethodCardProps {
  method: SetupMethod;
  title: string;
  effort: string;
  description: string;
  /** Null on a device that cannot do it, where `requirement` is shown instead. */
  action: ButtonProps | null;
  requirement?: string;
}

export default function SetupMethodCard({
  method,
  title,
  effort,
  description,
  action,
  requirement,
}: SetupMethodCardProps): ReactElement {
  return (
    <Card isFlush style={styles.grow}>
      <SetupMethodPicture method={method} />
      <Column gap="md" style={[styles.grow, styles.content]}>
        <SectionHeading title={title} trailing={<Chip label={effort} tone="ok" />} />
        <Text color="onSurfaceVariant" style={styles.grow}>
          {description}
        </Text>
        {action ? (
          <Button {...action} />
        ) : (
          <Row justify="center" style={styles.requirement}>
            <Icon name={method === 'walk' ? 'cellphone' : 'laptop'} />
            <Text variant="titleSmall" color="onSurfaceVariant">
              {requirement}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { padding: spacing.lg },
  requirement: { minHeight: MIN_TOUCH_SIZE },
});
