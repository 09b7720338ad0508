export interface LinkService {
  /**
   * Calls `listener` with the URL that launched the app, then with each URL that opens it later.
   * Returns a function that removes the listener.
   */
  subscribe: (listener: (url: string) => void) => () => void;
}
