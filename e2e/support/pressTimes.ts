/**
 * Runs in the page. A script presses faster than a person, so that two of its clicks would count as
 * a double tap. This dates each press a second later than the last, except in a `dblclick`.
 */
export function spreadPressTimes() {
  let offsetMs = 0;
  function delayEvent(event) {
    if (event.detail < 2) offsetMs += 1000;
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
  }
  for (const type of ['click', 'keyup']) window.addEventListener(type, delayEvent, true);
}
