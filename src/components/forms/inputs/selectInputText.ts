/**
 * Selects the text of a browser's input that has just received the focus. Safari undoes that at the
 * end of a click, so it is repeated. react-native-web's `selectTextOnFocus` only does the latter,
 * also after a key, and the next key then replaces the first.
 */
export function selectInputText(input: HTMLInputElement): void {
  input.select();
  const timer = setTimeout(() => {
    if (input.ownerDocument.activeElement === input) input.select();
  });
  input.addEventListener('input', () => clearTimeout(timer), { once: true });
}
