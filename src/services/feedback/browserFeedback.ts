import { noop, once } from 'es-toolkit';

import type { FeedbackService } from './types';

const TONE_FREQUENCY_HZ = 880;
const TONE_DURATION_SECONDS = 0.5;
const TONE_GAIN = 0.2;

const getAudioContext = once(() => new AudioContext());

function playTone(): void {
  const context = getAudioContext();
  const endTime = context.currentTime + TONE_DURATION_SECONDS;
  const oscillator = new OscillatorNode(context, { frequency: TONE_FREQUENCY_HZ });
  const volume = new GainNode(context);
  volume.gain.setValueAtTime(TONE_GAIN, context.currentTime).linearRampToValueAtTime(0, endTime);
  oscillator.connect(volume).connect(context.destination);
  oscillator.start();
  oscillator.stop(endTime);
}

export const browserFeedback: FeedbackService = {
  confirmSelection: noop,
  announceMessage: playTone,
};
