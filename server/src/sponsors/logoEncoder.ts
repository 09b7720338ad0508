import { type ChildProcess, fork } from 'node:child_process';
import path from 'node:path';

import { MAX_LOGO_PIXELS, MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { Injectable, Logger } from '@nestjs/common';
import { Semaphore } from 'es-toolkit';

import { ApiError } from '../errors/apiError.ts';
import type { EncodedLogo, LogoErrorCode, LogoReply, LogoTask } from './encodeLogo.ts';

const MAX_PROCESS_COUNT = 2;
/** Below the app's 10 s request timeout, so that the user sees the reason. */
const ENCODING_TIMEOUT_MS = 8 * MS_PER_SECOND;
const IDLE_TIMEOUT_MS = 5 * MS_PER_MINUTE;

/** The child runs the compiled output, also when the server runs the source. */
const ENTRY_POINT_PATH = path.join(import.meta.dirname, '../../dist/sponsors/logoProcess.js');

const ERROR_MESSAGES: Record<LogoErrorCode, string> = {
  logo_unreadable: 'file is not a valid PNG, JPEG, WebP or SVG image',
  logo_blank: 'Every pixel of file is transparent',
  logo_too_many_pixels: `file exceeds the limit of ${MAX_LOGO_PIXELS} pixels`,
};

const logger = new Logger('LogoEncoder');

function createLogoError(code: LogoErrorCode): ApiError {
  const params = code === 'logo_too_many_pixels' ? { limitPixels: MAX_LOGO_PIXELS } : undefined;
  return new ApiError(code, ERROR_MESSAGES[code], params);
}

function createExitError(exitCode: number | null, signal: NodeJS.Signals | null): Error {
  if (signal === null) return new Error(`The logo process exited with code ${exitCode}`);
  return new ApiError(
    'logo_too_complex',
    `Rendering file exceeded the limit of ${ENCODING_TIMEOUT_MS} ms or the memory limit`,
  );
}

function startLogoProcess(): ChildProcess {
  const child = fork(ENTRY_POINT_PATH, { env: {}, execArgv: [], serialization: 'advanced' });
  // An idle process must not delay a shutdown. It ends itself when the server exits.
  child.unref();
  child.channel?.unref();
  // An 'error' event without a listener would end the server.
  return child.on('error', (error) => logger.warn(`The logo process failed: ${error.message}`));
}

function sendLogoTask(child: ChildProcess, file: Buffer): Promise<LogoReply> {
  const timer = setTimeout(() => child.kill('SIGKILL'), ENCODING_TIMEOUT_MS);
  return new Promise<LogoReply>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode, signal) => reject(createExitError(exitCode, signal)));
    child.send({ file, limitPixels: MAX_LOGO_PIXELS } satisfies LogoTask, (error) => {
      if (error) reject(error);
    });
  }).finally(() => {
    clearTimeout(timer);
    child.removeAllListeners('exit');
  });
}

/**
 * Encodes each logo in a child process. A small SVG can take minutes to render, and neither sharp's
 * timeout nor terminating a worker thread interrupts librsvg.
 */
@Injectable()
export class LogoEncoder {
  private readonly processSemaphore = new Semaphore(MAX_PROCESS_COUNT);
  /** Kept for the next upload, because starting a process takes longer than encoding. */
  private idleProcess?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;

  async encodeFile(file: Buffer): Promise<EncodedLogo> {
    await this.processSemaphore.acquire();
    try {
      const child = this.takeProcess();
      const { outcome, isProcessReusable } = await sendLogoTask(child, file);
      if (isProcessReusable && !this.idleProcess) this.keepProcess(child);
      else child.kill();
      if (typeof outcome === 'string') throw createLogoError(outcome);
      return outcome;
    } finally {
      this.processSemaphore.release();
    }
  }

  private takeProcess(): ChildProcess {
    const child = this.idleProcess;
    this.idleProcess = undefined;
    clearTimeout(this.idleTimer);
    return child?.connected ? child : startLogoProcess();
  }

  private keepProcess(child: ChildProcess): void {
    this.idleProcess = child;
    this.idleTimer = setTimeout(() => {
      this.idleProcess = undefined;
      child.kill();
    }, IDLE_TIMEOUT_MS).unref();
  }
}
