import { useState, type ReactElement } from 'react';

import type { DateRange } from '@/api/generated';
import { Button, EmptyView, IconButton, useBreakpoint } from '@/components/common';
import { DateRangePickerDialog } from '@/components/forms/dates';
import { ConsolePage, PageTabs } from '@/components/layout';
import CompareTab from '@/components/statistics/compare/CompareTab';
import DateRangeMenu from '@/components/statistics/DateRangeMenu';
import { parseDateRange } from '@/components/statistics/dateRanges';
import ExportMenu from '@/components/statistics/ExportMenu';
import FlightsTab from '@/components/statistics/FlightsTab';
import HolesTab from '@/components/statistics/holes/HolesTab';
import OverviewTab from '@/components/statistics/overview/OverviewTab';
import RoundsTab from '@/components/statistics/rounds/RoundsTab';
import { STATISTICS_TABS } from '@/components/statistics/tabs';
import { formatFlightCount } from '@/components/statistics/wording';
import { useCourseToday } from '@/hooks/courses/useCourseToday';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { useHoleStatistics } from '@/hooks/statistics/useStatistics';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { formatPercent, joinDetails } from '@/utils';

export default function StatisticsScreen({
  navigation,
  route: { params = {} },
}: StaffScreenProps<'Statistics'>): ReactElement {
  const course = useStaffCourse();
  const today = useCourseToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const range = parseDateRange(params, today);
  const tab = STATISTICS_TABS.find(({ key }) => key === params.tab)?.key ?? 'overview';
  const holeCount = params.holeCount === '9' ? 9 : course.holeCount;
  const statistics = useHoleStatistics(range).data;

  const openCalendar = (): void => setIsCalendarOpen(true);
  const setRange = (newRange: DateRange): void => navigation.setParams(newRange);

  function openFlight(flightId: string): void {
    navigation.navigate('FlightDetail', { clubId: course.clubId, courseId: course.id, flightId });
  }

  const empty = (
    <EmptyView
      illustration="chart"
      title="No rounds in this period"
      message="Figures appear here once flights have played with Fairpace."
      action={{ label: 'Choose other dates', icon: 'calendar-range', onPress: openCalendar }}
    />
  );

  const ReportButton = useBreakpoint() === 'compact' ? IconButton : Button;
  const trackedPercent = statistics?.trackedPercent ?? null;

  return (
    <ConsolePage
      title="Statistics"
      subtitle={joinDetails(
        course.name,
        statistics && formatFlightCount(statistics.flightCount),
        trackedPercent !== null && `${formatPercent(trackedPercent / 100)} of groups tracked`,
      )}
      actions={
        <>
          <ReportButton
            variant="outlined"
            icon="printer-outline"
            label="Weekly report"
            onPress={() =>
              navigation.navigate('WeeklyReport', { clubId: course.clubId, courseId: course.id })
            }
          />
          <DateRangeMenu
            range={range}
            today={today}
            onChange={setRange}
            onChooseDates={openCalendar}
          />
          <ExportMenu range={range} holeCount={holeCount} />
        </>
      }
    >
      <PageTabs
        tabs={STATISTICS_TABS}
        activeKey={tab}
        onSelect={(key) => navigation.setParams({ tab: key })}
      />
      {tab === 'overview' && <OverviewTab range={range} empty={empty} />}
      {tab === 'holes' && <HolesTab range={range} empty={empty} />}
      {tab === 'rounds' && (
        <RoundsTab
          range={range}
          empty={empty}
          holeCount={holeCount}
          onChangeHoleCount={(count) => navigation.setParams({ holeCount: String(count) })}
        />
      )}
      {tab === 'flights' && <FlightsTab range={range} empty={empty} onOpenFlight={openFlight} />}
      {tab === 'compare' && <CompareTab range={range} today={today} />}
      {isCalendarOpen && (
        <DateRangePickerDialog
          title="Choose dates"
          value={range}
          maxDate={today}
          onChange={setRange}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </ConsolePage>
  );
}
