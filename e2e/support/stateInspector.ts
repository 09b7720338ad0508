import { expect } from './fixtures';

/** Returns `inspectState(name, text)`, which inspects `page` as soon as it shows `text`. */
export function createStateInspector(page, inspect) {
  return async (name, text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await inspect(page, name);
  };
}
