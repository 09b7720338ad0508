import type { MouseEvent, ReactElement } from 'react';

import type { TapAreaProps } from './TapArea';

/** A click handler keeps Gesture Handler and Reanimated, 1 MB of code, out of the console. */
export default function TapArea({ onTap, children }: TapAreaProps): ReactElement {
  function handleClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    onTap(clientX - left, clientY - top);
  }

  return (
    <div onClick={handleClick} style={{ display: 'flex', cursor: 'pointer' }}>
      {children}
    </div>
  );
}
