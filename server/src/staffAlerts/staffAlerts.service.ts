import { formatHoleName, type HelpReason } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';

import { DutiesService } from '../duty/duties.service.ts';
import type { DutyReport } from '../duty/duty.schemas.ts';
import type { HelpCall } from '../helpCalls/helpCalls.schemas.ts';
import { HelpCallsService } from '../helpCalls/helpCalls.service.ts';
import type { EpisodeRow } from './episodes.repository.ts';
import { EpisodesService } from './episodes.service.ts';
import { formatFlightLabel } from './flightLabel.ts';
import { type AlertSources, StaffAlertsRepository } from './staffAlerts.repository.ts';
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

function listAlerts(sources: AlertSources, calls: HelpCall[]): StaffAlert[] {
  const { suspensions, dispatches, replies, episodes } = sources;
  return [
    ...calls.filter(({ takenBy }) => !takenBy).map(createHelpAlert),
    // A suspension of the whole club has a row for each course.
    ...uniqBy(suspensions, ({ id }) => id).map((suspension): StaffAlert => ({
      ...suspension,
      kind: 'suspension',
      title: 'Play suspended',
      body: suspension.reason,
      flightId: null,
    })),
    ...dispatches.map((dispatch): StaffAlert => ({
      ...dispatch,
      kind: 'dispatch',
      title: `Go to the ${formatFlightLabel(dispatch)} flight`,
      body: `${dispatch.authorName} has dispatched you.`,
    })),
    ...replies.map((reply): StaffAlert => ({
      ...reply,
      kind: 'reply',
      title: `${formatFlightLabel(reply)} flight`,
      body: reply.body ?? 'This message was deleted',
    })),
    ...episodes.map(createEpisodeAlert),
  ];
}

@Injectable()
export class StaffAlertsService {
  constructor(
    private readonly repository: StaffAlertsRepository,
    private readonly duties: DutiesService,
    private readonly helpCalls: HelpCallsService,
    private readonly episodes: EpisodesService,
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
    return { helpCalls, alerts: listAlerts(sources, helpCalls) };
  }
}
