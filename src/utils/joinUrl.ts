/** Opens Start round with a flight or event `code`, or a page that shows the code without the app. */
export function createJoinUrl(consoleUrl: string, code: string): string {
  return `${consoleUrl}/join?code=${encodeURIComponent(code)}`;
}
