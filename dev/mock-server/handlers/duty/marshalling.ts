import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { accountRecords } from '../account/accounts';

interface MarshallingRecords extends Api.MarshallingStatus {
  isOnDuty: boolean;
  dutyReports: Api.DutyReport[];
  ownCall: Api.HelpStatus['call'];
}

export const marshallingRecords = defineRecords<MarshallingRecords>(() => ({
  staffOnDuty: [],
  helpCalls: [],
  alerts: [],
  isOnDuty: false,
  dutyReports: [],
  ownCall: null,
}));

function getHelpStatus(): Api.HelpStatus {
  return {
    isStaffOnDuty: marshallingRecords.staffOnDuty.length > 0,
    call: marshallingRecords.ownCall,
  };
}

export const marshallingHandlers = [
  createHandler<Api.StartDutyData, void>('put', '/courses/{courseId}/duty', () => {
    marshallingRecords.isOnDuty = true;
  }),
  createHandler<Api.EndDutyData, void>('delete', '/courses/{courseId}/duty', () => {
    marshallingRecords.isOnDuty = false;
  }),
  createHandler<Api.ReportDutyData, Api.ReportDutyResponse>(
    'post',
    '/courses/{courseId}/duty/reports',
    ({ body }) => {
      const { dutyReports, isOnDuty, alerts } = marshallingRecords;
      dutyReports.push(body);
      return { isOnDuty, alerts: isOnDuty ? alerts : [] };
    },
  ),
  createHandler<Api.GetMarshallingStatusData, Api.GetMarshallingStatusResponse>(
    'get',
    '/clubs/{clubId}/marshalling',
    () => {
      const { staffOnDuty, helpCalls, alerts } = marshallingRecords;
      return { staffOnDuty, helpCalls, alerts };
    },
  ),
  createHandler<Api.GetHelpStatusData, Api.GetHelpStatusResponse>(
    'get',
    '/flights/{flightId}/help',
    getHelpStatus,
  ),
  createHandler<Api.CallForHelpData, Api.CallForHelpResponse>(
    'put',
    '/flights/{flightId}/help/{callId}',
    ({ path, body }) => {
      marshallingRecords.ownCall = {
        id: path.callId,
        reason: body.reason,
        calledAt: Date.now(),
        isTaken: false,
      };
      return getHelpStatus();
    },
  ),
  createHandler<Api.CancelHelpCallData, Api.CancelHelpCallResponse>(
    'delete',
    '/flights/{flightId}/help/{callId}',
    () => {
      marshallingRecords.ownCall = null;
      return getHelpStatus();
    },
  ),
  createHandler<Api.ClaimHelpCallData, void>(
    'put',
    '/flights/{flightId}/help/{callId}/claim',
    ({ path, body }) => {
      const { id: userId, displayName: name } = accountRecords.user;
      findRecord(marshallingRecords.helpCalls, path.callId).takenBy = body.isTaken
        ? { userId, name }
        : null;
    },
  ),
];
