// `scope` is a page or a locator. Roles exclude the controls of screens beneath the current one.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export async function chooseMenuItem(page, menuName, itemName) {
  await pressButton(page, menuName);
  await page.getByRole('menuitem', { name: itemName }).click();
}

export async function fillFields(scope, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel))
    await scope.getByRole('textbox', { name, exact: true }).fill(text);
}

/** `file` is `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}
