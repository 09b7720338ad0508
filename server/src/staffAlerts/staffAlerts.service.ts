import { formatHoleName, type HelpReason } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';

import { DutiesService } from '../duty/duties.service.ts';
import type { DutyReport } from '../duty/duty.schemas.ts';
import type { HelpCall } from '../helpCalls/helpCalls.schemas.ts';
import { HelpCallsService } from '../helpCalls/helpCalls.service.ts';
import { CoursePaceService } from '../pace/coursePace.service.ts';
import type { EpisodeRow } from './episodes.repository.ts';
import { EpisodesService } from './episodes.service.ts';
import { formatFlightLabel } from './flightLabel.ts';
import {
  type AlertSources,
  type FlightAlertSource,
  StaffAlertsRepository,
} from './staffAlerts.repository.ts';
import type { DutyReportResult, MarshallingStatus, StaffAlert } from './staffAlerts.schemas.ts';

const HELP_TITLES: Record<HelpReason, string> = {
  injury: 'Call for help: injury',
  ruling: 'Call for help: ruling',
  cart: 'Call for help: cart',
};

function createHelpAlert(call: HelpCall): StaffAlert {
  const body = call.holeLabel
    ? `${call.callerName}, ${formatHoleName(call.holeLabel)}`
    : call.callerName;
  return { ...call, kind: 'help', title: HELP_TITLES[call.reason], body };
}

function createEpisodeAlert(episode: EpisodeRow): StaffAlert {
  const { id, courseId, type, groupIds, description } = episode;
  const alert = { id, courseId, kind: type, body: description };
  return type === 'slow_flight'
    ? { ...alert, title: 'Slow play', flightId: groupIds[0] ?? null }
    : { ...alert, title: 'Delay', flightId: null };
}

function createSuspensionAlert(suspension: AlertSources['suspensions'][number]): StaffAlert {
  const body = suspension.reason;
  return { ...suspension, kind: 'suspension', title: 'Play suspended', body, flightId: null };
}

@Injectable()
export class StaffAlertsService {
  constructor(
    private readonly repository: StaffAlertsRepository,
    private readonly duties: DutiesService,
    private readonly helpCalls: HelpCallsService,
    private readonly episodes: EpisodesService,
    private readonly coursePace: CoursePaceService,
  ) {}

  async reportDuty(
    courseId: string,
    userId: string,
    report: DutyReport,
  ): Promise<DutyReportResult> {
    const clubId = await this.duties.recordReport(courseId, userId, report);
    if (clubId === null) return { isOnDuty: false, alerts: [] };
    const { alerts } = await this.getClubAlerts(clubId, userId);
    return { isOnDuty: true, alerts };
  }

  async getStatus(clubId: string, userId: string): Promise<MarshallingStatus> {
    const { helpCalls, alerts } = await this.getClubAlerts(clubId, userId);
    return { helpCalls, alerts, staffOnDuty: await this.duties.listStaffOnDuty(clubId) };
  }

  private async getClubAlerts(
    clubId: string,
    userId: string,
  ): Promise<Pick<MarshallingStatus, 'helpCalls' | 'alerts'>> {
    this.episodes.watchClub(clubId);
    const sources = await this.repository.getAlertSources(clubId, userId);
    const helpCalls = sources.hasHelpCalls ? await this.helpCalls.listClubCalls(clubId) : [];
    const alerts = [
      ...helpCalls.filter(({ takenBy }) => !takenBy).map(createHelpAlert),
      // A suspension of the whole club has a row for each course.
      ...uniqBy(sources.suspensions, ({ id }) => id).map(createSuspensionAlert),
      ...(await this.listFlightAlerts(sources)),
      ...sources.episodes.map(createEpisodeAlert),
    ];
    return { helpCalls, alerts };
  }

  private listFlightAlerts({ dispatches, replies }: AlertSources): Promise<StaffAlert[]> {
    return Promise.all([
      ...dispatches.map(async (dispatch): Promise<StaffAlert> => ({
        ...dispatch,
        kind: 'dispatch',
        title: `Go to the ${await this.getFlightLabel(dispatch)} flight`,
        body: `${dispatch.authorName} has dispatched you.`,
      })),
      ...replies.map(async (reply): Promise<StaffAlert> => ({
        ...reply,
        kind: 'reply',
        title: `${await this.getFlightLabel(reply)} flight`,
        body: reply.body ?? 'This message was deleted',
      })),
    ]);
  }

  private async getFlightLabel(source: FlightAlertSource): Promise<string> {
    const { snapshot } = await this.coursePace.getLivePace(source.courseId);
    return formatFlightLabel(source, snapshot);
  }
}
