import { vi } from 'vitest';

const MAIL_TIMEOUT_MS = 20_000;

/** The token and code of the latest mail to `recipient` that links to the console's `page`. */
export async function readMailLink(server, recipient, page) {
  const { text } = await vi.waitUntil(
    () =>
      server.inbox.mails.findLast(
        (mail) => mail.recipient === recipient && mail.text.includes(`/${page}#`),
      ),
    MAIL_TIMEOUT_MS,
  );
  return { token: /#token=(\S+)/.exec(text)[1], code: /in the app: (\w+)/.exec(text)?.[1] };
}
