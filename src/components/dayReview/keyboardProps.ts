/**
 * The props of a view that handles keys. React Native's types lack them, because only the web has
 * them. `handleKey` returns false to leave a key to the browser.
 */
export function createKeyboardProps(handleKey: (key: string) => boolean): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (handleKey(event.key)) event.preventDefault();
    },
  };
}
