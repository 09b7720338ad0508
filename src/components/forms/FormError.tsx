import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Notice } from '@/components/common';

interface FormErrorProps {
  /** A mutation's `error`; null while it has not failed. */
  error: unknown;
}

export default function FormError({ error }: FormErrorProps): ReactElement | null {
  return error ? <Notice tone="behind">{getErrorMessage(error)}</Notice> : null;
}
