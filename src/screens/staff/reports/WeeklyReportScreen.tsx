import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import {
  Button,
  Card,
  EmptyView,
  IconButton,
  QueryView,
  Row,
  SkeletonTable,
  Text,
  TileGrid,
  useBreakpoint,
} from '@/components/common';
import { ConsolePage } from '@/components/layout';
import { getWeekRange } from '@/components/statistics/dateRanges';
import { listReportDays } from '@/components/statistics/weekly/reportDays';
import ReportDaysCard from '@/components/statistics/weekly/ReportDaysCard';
import ReportMailSwitch from '@/components/statistics/weekly/ReportMailSwitch';
import { useCourseToday } from '@/hooks/courses/useCourseToday';
import { usePrint } from '@/hooks/printing/usePrint';
import { useStaffCourse, useStaffScope } from '@/hooks/staff/useStaffScope';
import { useWeeklyReport } from '@/hooks/statistics/useReports';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { spacing } from '@/theme';
import {
  abbreviateHoleLabel,
  addLocalDays,
  formatDateRange,
  formatLocalDate,
  joinDetails,
} from '@/utils';

const DAYS_PER_WEEK = 7;
const MIN_CARD_WIDTH = 300;

export default function WeeklyReportScreen({
  navigation,
  route,
}: StaffScreenProps<'WeeklyReport'>): ReactElement {
  const { id: courseId, clubId, name } = useStaffCourse();
  const isAdmin = useStaffScope().club.roles.includes('admin');
  const today = useCourseToday();
  const printDocument = usePrint();
  const date =
    z.iso.date().safeParse(route.params?.week).data ?? addLocalDays(today, -DAYS_PER_WEEK);
  const { from, to } = getWeekRange(date);
  const isCurrentWeek = to >= today;
  const query = useWeeklyReport(from);
  const isCompact = useBreakpoint() === 'compact';
  const items = query.data?.items ?? [];

  const moveWeek = (weekCount: number): void =>
    navigation.setParams({ week: addLocalDays(from, weekCount * DAYS_PER_WEEK) });

  function printReport(): void {
    if (!query.data) return;
    const week = `${formatLocalDate(from, 'short')} – ${formatLocalDate(to, 'withYear')}`;
    printDocument({
      layout: 'weeklyReport',
      title: `Pace of play at ${name}`,
      subtitle: week,
      items,
      days: listReportDays(query.data),
      holes: query.data.holes.flatMap(({ holeLabel, meanOwnDelayMinutes, meanWaitMinutes }) =>
        meanOwnDelayMinutes === null || meanWaitMinutes === null
          ? []
          : {
              label: abbreviateHoleLabel(holeLabel),
              delayMinutes: Math.max(0, meanOwnDelayMinutes),
              waitMinutes: meanWaitMinutes,
            },
      ),
    });
  }

  const printButton = (
    <Button
      label="Print"
      icon="printer-outline"
      isDisabled={items.length === 0}
      onPress={printReport}
    />
  );

  return (
    <ConsolePage
      title="Weekly report"
      subtitle={joinDetails(name, isCurrentWeek && 'the week so far')}
      onBack={() => navigation.popTo('Statistics', { clubId, courseId }, { merge: true })}
      actions={
        <>
          <Row>
            <IconButton icon="chevron-left" label="Week before" onPress={() => moveWeek(-1)} />
            <Text variant="titleMedium">{formatDateRange(from, to)}</Text>
            <IconButton
              icon="chevron-right"
              label="Next week"
              isDisabled={isCurrentWeek}
              onPress={() => moveWeek(1)}
            />
          </Row>
          {!isCompact && printButton}
        </>
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonTable />}
        isEmpty={() => items.length === 0}
        empty={
          <EmptyView
            illustration="chart"
            title="No rounds in this week"
            message="Use the arrows to choose another week."
          />
        }
      >
        {() => (
          <TileGrid minTileWidth={MIN_CARD_WIDTH}>
            {items.map(({ label, value, detail }) => (
              <Card key={label} style={styles.item}>
                <Text variant="overline" color="onSurfaceVariant" headingLevel={2}>
                  {label}
                </Text>
                <Text variant="displaySmall">{value}</Text>
                <Text color="onSurfaceVariant">{detail}</Text>
              </Card>
            ))}
          </TileGrid>
        )}
      </QueryView>
      {isCompact && printButton}
      {isAdmin && <ReportMailSwitch />}
      {query.data && query.data.days.length > 0 && (
        <ReportDaysCard
          report={query.data}
          onOpenDay={(day) => navigation.navigate('DayReview', { clubId, courseId, date: day })}
        />
      )}
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, gap: spacing.xs },
});
