import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createClub } from '../support/accounts.ts';
import { createSvg, uploadLogo } from '../support/sponsors.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let club;
beforeAll(async () => {
  club = await createClub(server);
});

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

describe('an upload', () => {
  it.each(['png', 'jpeg', 'webp'])('in %s format is served as a bounded PNG', async (format) => {
    const { body: logo } = await uploadLogo(
      club,
      await createImage(3000, 500).toFormat(format).toBuffer(),
    );

    const { body: image } = await server.api.get(logo.path);

    expect(logo).toMatchObject({ width: 720, height: 120, tone: 'dark', isOpaque: true });
    expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 720, height: 120 });
  });

  it.each([
    ['b-w', 'png'],
    ['rgb16', 'png'],
    ['cmyk', 'jpeg'],
  ])('in colour space %s is accepted', async (colourSpace, format) => {
    const file = await createImage(60, 20).toColourspace(colourSpace).toFormat(format).toBuffer();

    expect((await uploadLogo(club, file)).body).toMatchObject({
      width: 60,
      tone: 'dark',
      isOpaque: true,
    });
  });

  it('is rotated by its EXIF orientation', async () => {
    const file = await createImage(20, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect((await uploadLogo(club, file)).body).toMatchObject({ width: 60, height: 20 });
  });

  it.each(['width="12" height="4"', 'viewBox="0 0 90000 30000"'])(
    'of an SVG with %s is rendered at full size',
    async (size) => {
      const { body } = await uploadLogo(
        club,
        createSvg('<rect width="100%" height="100%"/>', size),
      );

      expect(body).toMatchObject({ width: 720, height: 240 });
    },
  );

  it('of a white mark is trimmed and classified as light', async () => {
    const { body } = await uploadLogo(
      club,
      createSvg('<circle cx="150" cy="50" r="40" fill="white"/>'),
    );

    expect(body).toMatchObject({ width: 240, height: 240, tone: 'light', isOpaque: false });
  });

  it('of a JPEG file loses its white margins, except a narrow one', async () => {
    const background = { width: 900, height: 900, channels: 3, background: 'white' };
    const mark = { width: 400, height: 100, channels: 3, background: 'navy' };
    const file = await sharp({ create: background })
      .composite([{ input: { create: mark } }])
      .jpeg()
      .toBuffer();

    const { body } = await uploadLogo(club, file);

    expect([body.width, body.height]).toEqual([expect.closeTo(424, -1), expect.closeTo(124, -1)]);
  });

  it('gives the same logo when it is repeated', async () => {
    const [first, second] = await Promise.all([uploadLogo(club).expect(200), uploadLogo(club)]);

    expect(second.body).toEqual(first.body);
  });
});

describe('a logo URL', () => {
  it('is cacheable without a session', async () => {
    const { body: logo } = await uploadLogo(club);

    const { headers } = await server.api.get(logo.path);

    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('is not cacheable when it is unknown', async () => {
    const { headers } = await server.api.get(`/sponsor-logos/${'0'.repeat(64)}`).expect(404);

    expect(headers['cache-control'] ?? '').not.toContain('immutable');
  });
});

describe('a refused file', () => {
  it.each([
    ['text', () => Buffer.from('Northbank')],
    ['an empty file', () => Buffer.alloc(0)],
    ['a GIF', () => createImage(20, 20).gif().toBuffer()],
    [
      'a truncated PNG',
      async () => (await createImage(900, 900).png().toBuffer()).subarray(0, 400),
    ],
  ])('such as %s is unreadable', async (_description, createFile) => {
    expect((await uploadLogo(club, await createFile())).body.code).toBe('logo_unreadable');
  });

  it('over 5 MB names the limit', async () => {
    const { body } = await uploadLogo(club, Buffer.alloc(5_242_881));

    expect(body).toMatchObject({ code: 'payload_too_large', params: { limitBytes: 5_242_880 } });
  });

  it('over 25 megapixels names the limit', async () => {
    const { body } = await uploadLogo(club, await createImage(5001, 5000).jpeg().toBuffer());

    expect(body).toMatchObject({
      code: 'logo_too_many_pixels',
      params: { limitPixels: 25_000_000 },
    });
  });

  it('that is slow to render is stopped, and blocks no other upload', async () => {
    const filter = '<filter id="noise"><feTurbulence baseFrequency="0.5" numOctaves="9"/></filter>';
    const slowFile = createSvg(
      filter + '<rect width="300" height="100" filter="url(#noise)"/>'.repeat(2000),
    );
    const outcomes = [];

    await Promise.all(
      [slowFile, createSvg()].map(async (file) => {
        const { status, body } = await uploadLogo(club, file);
        outcomes.push(body.code ?? status);
      }),
    );

    expect(outcomes).toEqual([200, 'logo_too_complex']);
  });
});

describe('an image reference in an SVG', () => {
  function uploadReference(url) {
    return uploadLogo(club, createSvg(`<image width="300" height="100" href="${url}"/>`));
  }

  it('is rendered from a data URL', async () => {
    const image = await createImage(30, 10).png().toBuffer();

    expect(
      (await uploadReference(`data:image/png;base64,${image.toString('base64')}`)).status,
    ).toBe(200);
  });

  it('is not read from a file', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'fairpace-logo-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const imagePath = path.join(directory, 'image.png');
    await writeFile(imagePath, await createImage(30, 10).png().toBuffer());

    expect((await uploadReference(pathToFileURL(imagePath))).body.code).toBe('logo_blank');
  });

  it('is not requested from a server', async () => {
    const requestedUrls = [];
    const imageServer = createServer((request, response) => {
      requestedUrls.push(request.url);
      response.end();
    });
    await once(imageServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => imageServer.close());

    await uploadReference(`http://127.0.0.1:${imageServer.address().port}/image.png`).expect(400);

    expect(requestedUrls).toEqual([]);
  });
});
