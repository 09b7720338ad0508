import type { ReactNode } from 'react';

import type { FormProps } from './formProps';

/** Phones have no form element: autofill and the return key are properties of each field. */
export default function Form({ children }: FormProps): ReactNode {
  return children;
}
