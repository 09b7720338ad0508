import * as z from 'zod';

export const deletionStatusSchema = z
  .object({ isDeleted: z.boolean().describe('False for an unknown id') })
  .meta({ id: 'DeletionStatus' });
export type DeletionStatus = z.infer<typeof deletionStatusSchema>;
