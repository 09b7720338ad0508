import { eventSettingsFields } from '@fairpace/domain';
import * as z from 'zod';

export const eventSettingsSchema = z.object({ ...eventSettingsFields, date: z.iso.date() });
