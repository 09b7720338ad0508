import { randomUUID } from 'node:crypto';

import {
  applyRecordedInputs,
  createFlightRecord,
  type FlightContext,
  type FlightRecord,
  isLateInput,
  type RecordedFix,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';

import type { AUTHOR_ROLES, StoredCommand } from '../../database/schema/index.ts';
import type { FlightChange, FlightState, UserFix } from '../state/flightState.ts';
import { FlightInputsRepository } from './flightInputs.repository.ts';

export interface CommandAuthor {
  userId: string | null;
  role: (typeof AUTHOR_ROLES)[number];
}

/** Without an `id`, a repeated command is stored again. */
export type NewCommand = StoredCommand & { id?: string };

export type RecordChange = FlightRecord &
  Required<Pick<FlightChange, 'fixes' | 'lastFixUserId' | 'isBaselinePending' | 'isBroadcast'>>;

type NewInput = UserFix | NewCommand;

function selectFixes(
  inputs: readonly NewInput[],
  acceptedFixes: readonly RecordedFix[],
): UserFix[] {
  const accepted = new Set(acceptedFixes);
  return inputs.filter((input) => input.type === 'fix').filter((fix) => accepted.has(fix));
}

function findLastFixUserId(
  { progress }: FlightRecord,
  fixes: readonly UserFix[],
): string | undefined {
  const { lastFix } = progress;
  return fixes.find(({ at, lat }) => at === lastFix?.at && lat === lastFix.lat)?.userId;
}

/** True when `inputs` can be applied to the stored record, without a read or a lock. */
export function canAppendInputs(state: FlightState, inputs: readonly NewInput[]): boolean {
  return inputs.every((input) => !state.isBaselinePending && !isLateInput(state, input));
}

export function appendInputs(
  state: FlightState,
  context: FlightContext,
  inputs: readonly NewInput[],
): RecordChange {
  const result = applyRecordedInputs(state, inputs, context);
  const fixes = selectFixes(inputs, result.fixes);
  return {
    progress: result.record.progress,
    tracking: result.record.tracking,
    fixes,
    lastFixUserId: findLastFixUserId(result.record, fixes) ?? state.lastFixUserId,
    isBaselinePending: state.isBaselinePending,
    isBroadcast: false,
  };
}

/** A logged hole keeps the par time that applied when it was played. */
function keepLoggedParTimes(context: FlightContext, { progress }: FlightState): FlightContext {
  const holes = context.holes.map((hole) => {
    const holeLog = progress.holeLogs.find(({ holeNumber }) => holeNumber === hole.number);
    return holeLog ? { ...hole, parTimeMin: holeLog.parTimeMin } : hole;
  });
  return { ...context, holes };
}

/** Calculates a flight's record from its inputs. Call each method with the flight locked. */
@Injectable()
export class FlightRecordService {
  constructor(private readonly repository: FlightInputsRepository) {}

  /** Stores the commands among `inputs`. The caller stores the result. */
  async addInputs(
    lockedState: FlightState,
    context: FlightContext,
    inputs: readonly NewInput[],
    author: CommandAuthor,
  ): Promise<RecordChange> {
    const state = inputs.length > 0 ? await this.saveBaseline(lockedState) : lockedState;
    const fixes = inputs.filter((input) => input.type === 'fix');
    const commands: StoredCommand[] = [];
    for (const { id = randomUUID(), ...command } of inputs.filter(
      (input) => input.type !== 'fix',
    )) {
      const input = { ...command, ...(author.role === 'staff' && { isFromStaff: true }) };
      const row = { id, input, authorId: author.userId, authorRole: author.role };
      if (await this.repository.insertCommand(state.id, row)) commands.push(input);
    }

    const newInputs = [...fixes, ...commands];
    return canAppendInputs(state, newInputs)
      ? appendInputs(state, context, newInputs)
      : this.recalculateRecord(state, context, fixes);
  }

  /** Applies every stored input after the baseline, and `fixes`, which are not stored yet. */
  async recalculateRecord(
    state: FlightState,
    context: FlightContext,
    fixes: readonly UserFix[] = [],
  ): Promise<RecordChange> {
    const baseline = (await this.repository.findBaseline(state.id)) ?? createFlightRecord();
    const baselineFixAt = baseline.progress.detector.lastFixAt ?? 0;
    const storedFixes = await this.repository.listFixesAfter(state.id, baselineFixAt);
    const commands = await this.repository.listCommands(state.id);
    const result = applyRecordedInputs(
      baseline,
      [...storedFixes, ...fixes, ...commands.map(({ input }) => input)],
      keepLoggedParTimes(context, state),
    );

    // A stored fix that no longer counts can count again after another late input.
    const lastInputAt = Math.max(
      state.tracking.lastInputAt ?? 0,
      result.record.tracking.lastInputAt ?? 0,
    );
    const record = { ...result.record, tracking: { ...result.record.tracking, lastInputAt } };
    return {
      ...record,
      fixes: selectFixes(fixes, result.fixes),
      lastFixUserId: findLastFixUserId(record, [...storedFixes, ...fixes]) ?? state.lastFixUserId,
      isBaselinePending: false,
      isBroadcast: !isEqual(record.progress, state.progress),
    };
  }

  private async saveBaseline(state: FlightState): Promise<FlightState> {
    if (!state.isBaselinePending) return state;
    const { id, progress, tracking } = state;
    await this.repository.replaceBaseline(id, { progress, tracking });
    return { ...state, isBaselinePending: false };
  }
}
