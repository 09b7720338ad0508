import { handicapField, nameField } from '@fairpace/domain';
import * as z from 'zod';

export const profileSchema = z.object({
  displayName: nameField,
  handicap: handicapField.nullable(),
});
