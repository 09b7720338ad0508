import type { Timestamp } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { CodePreview } from '@/api/generated';
import { Card, Column, Text } from '@/components/common';
import {
  formatCount,
  formatEventFormat,
  formatFlightStart,
  formatLocalDate,
  joinDetails,
} from '@/utils';

interface CodePreviewCardProps {
  preview: CodePreview;
  now: Timestamp;
}

interface PreviewText {
  overline: string;
  title: string;
  details: string;
}

function describePreview(preview: CodePreview, now: Timestamp): PreviewText {
  const { utcOffsetMinutes } = preview;
  if (preview.type === 'flight') {
    const { courseName, plan, playerCount, nines } = preview;
    return {
      overline: `Flight of ${formatCount(playerCount, 'player')}`,
      title: courseName,
      details: joinDetails(
        formatFlightStart({ ...plan, nines, utcOffsetMinutes }, now),
        `${plan.holeCount} holes`,
      ),
    };
  }
  const { event, flight } = preview;
  return {
    overline: formatEventFormat(event),
    title: event.name,
    details: joinDetails(
      event.courseName,
      flight
        ? formatFlightStart({ ...flight, nines: event.nines, utcOffsetMinutes }, now)
        : formatLocalDate(event.date),
    ),
  };
}

export default function CodePreviewCard({ preview, now }: CodePreviewCardProps): ReactElement {
  const { overline, title, details } = describePreview(preview, now);
  return (
    <Card color="brand">
      <Column aria-live="polite" gap="xs">
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant="headlineMedium" color="onBrand" headingLevel={2}>
          {title}
        </Text>
        <Text color="onBrandVariant">{details}</Text>
      </Column>
    </Card>
  );
}
