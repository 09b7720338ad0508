import { TARGETS_DEVELOPMENT } from './environment';

/** Chromium's own reports, which no page code can prevent. */
const EXPECTED_MESSAGE_PATTERNS = [
  // Tests provoke error responses and lost connections. A missing bundle or font is not expected.
  /^Failed to load resource: (?!.*\.(js|css|ttf|png|ico)$)/,
  /^WebSocket connection to .* failed/,
  // Headless Chromium renders the maps without a GPU.
  /GL Driver Message|software WebGL/,
];

/** Development bundles also log the deprecation notices of libraries. */
const REPORTED_MESSAGE_TYPES = TARGETS_DEVELOPMENT ? ['error'] : ['error', 'warning'];

/** Calls `onProblem(text)` for each uncaught error and unexpected console message of `page`. */
export function watchBrowserConsole(page, onProblem) {
  page.on('pageerror', (error) => onProblem(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = `${message.text()} at ${message.location().url}`;
    const isExpected = EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(text));
    if (REPORTED_MESSAGE_TYPES.includes(message.type()) && !isExpected) onProblem(text);
  });
}
