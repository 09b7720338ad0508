import { expect } from '@playwright/test';

import { URLS } from './environment';

async function findLatestMail(recipient, page) {
  const mails = await (await fetch(`${URLS.inbox}/api/email`)).json();
  return mails.findLast(
    ({ to, text }) => to[0].address === recipient && text.includes(`/${page}#`),
  );
}

/** The link and code of the latest mail to `recipient` that links to the console's `page`. */
export async function readMailLink(recipient, page) {
  await expect.poll(() => findLatestMail(recipient, page)).toBeDefined();
  const { text } = await findLatestMail(recipient, page);
  return { url: /http\S+/.exec(text)[0], code: /in the app: (\w+)/.exec(text)?.[1] };
}
