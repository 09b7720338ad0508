import { pressButton } from './support/controls';
import { URLS } from './support/environment';
import { createDraftEvent, startShotgun } from './support/events';
import { expect, test } from './support/fixtures';
import { decodeQrCode, showPrintout } from './support/teeSheets';

test('the QR codes of an event and its printed flight card decode to their links', async ({
  openDevice,
}) => {
  const draft = await createDraftEvent();
  const [flight] = await startShotgun(draft, ['Jordan Vale']);
  const page = await openDevice(`${URLS.console}/events/${draft.event.id}`, draft.organiser, {
    viewport: { width: 1440, height: 900 },
    deviceScaleFactor: 2,
  });

  await pressButton(page, `Event code ${draft.event.code}`);
  const eventLink = await decodeQrCode(page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: 'Flights' }).click();
  await showPrintout(page, 'Flight cards');
  const flightLink = await decodeQrCode(page.locator('#print .card'));

  expect([eventLink, flightLink]).toEqual(
    [draft.event, flight].map(({ code }) => `${URLS.console}/join?code=${code}`),
  );
});
