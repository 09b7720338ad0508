import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';

import type { FormProps } from './formProps';

/** The children take part in the layout of the form's parent, as they do on a phone. */
const FORM_STYLE: CSSProperties = { display: 'contents' };

/** Groups fields for a browser's password manager, and submits them with the Enter key. */
export default function Form({ onSubmit, username, children }: FormProps): ReactElement {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React events bubble through portals, to the form of the dialog below.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <form noValidate style={FORM_STYLE} onSubmit={handleSubmit}>
      {username !== undefined && <input hidden readOnly autoComplete="username" value={username} />}
      {children}
      {/* Enter submits a form with several fields only if it has a submit button. */}
      <button hidden type="submit" />
    </form>
  );
}
