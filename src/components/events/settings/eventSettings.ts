import { eventSettingsFields } from '@fairpace/domain';
import * as z from 'zod';

export const eventSettingsSchema = z.object({ ...eventSettingsFields, date: z.iso.date() });
export type EventValues = z.infer<typeof eventSettingsSchema>;

/** The props of a card that saves each change at once. */
export interface SettingsCardProps {
  settings: EventValues;
  isDisabled: boolean;
  onChange: (changes: Partial<EventValues>) => void;
}
