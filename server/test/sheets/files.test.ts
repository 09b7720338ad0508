import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { ApiError } from '../../src/errors/apiError.ts';
import { planImport, toPreview } from '../../src/events/startList/planImport.ts';
import { readSheetFile } from '../../src/sheets/files/readSheetFile.ts';
import { startListPreviewSchema } from '../../src/events/startList/startList.schemas.ts';
import { sheetFileSchema } from '../../src/sheets/sheets.schemas.ts';
import { buildCourse } from '../support/courses.ts';
import { createWorkbook } from '../support/workbooks.ts';

const TARGET = {
  event: { date: '2027-06-12' },
  course: buildCourse(),
  participants: [],
  flights: [],
  delayMinutesByFlightId: new Map(),
};
const CSV =
  "Name,Email,Handicap,Tee time,Start hole\nSøren Vale,soren@example.com,8.2,08:00,1\nInès D'Arcy,,21,13:10,10\n";
const WORKBOOK = createWorkbook({
  Notes: [['Prizes at six']],
  Players: [
    ['Spring Medal'],
    [],
    ['Player', 'E-mail', 'HI', 'Time', 'Hole'],
    ['Søren Vale', 'soren@example.com', 8.2 + 1e-15, { days: 1 / 3 }, 1],
    ["Inès D'Arcy", null, 21, { days: 46_550.54861111111 }, 10],
  ],
});
const EXPECTED_PLAYERS = [
  {
    name: 'Søren Vale',
    email: 'soren@example.com',
    handicap: 8.2,
    start: { localTime: '08:00', startHole: 1 },
    problems: [],
  },
  {
    name: "Inès D'Arcy",
    email: null,
    handicap: 21,
    start: { localTime: '13:10', startHole: 10 },
    problems: [],
  },
];

async function previewFile(content, options = {}) {
  const file = sheetFileSchema.parse(await readSheetFile(Buffer.from(content), options));
  return startListPreviewSchema.parse(
    toPreview(planImport({ ...file, skippedRowNumbers: [], removedParticipantIds: [] }, TARGET)),
  );
}

async function previewCell(header, text) {
  const { entries } = await previewFile(`Name;${header}\nKim Dahl;${text}`);
  return entries[0];
}

describe('file formats', () => {
  it.each([
    ['commas', CSV],
    ['tabs in UTF-16', iconv.encode(CSV.replaceAll(',', '\t'), 'utf-16')],
    ['a byte order mark and mixed line ends', `\uFEFF${CSV.replace('\n', '\r\n')}`],
    ['decomposed accents and curly apostrophes', CSV.normalize('NFD').replace("'", '’')],
    ['a header on every page', CSV.replace('Inès', `${CSV.split('\n')[0]}\nInès`)],
    [
      'Windows-1252 with a title, semicolons and decimal commas',
      iconv.encode(
        "Medal, June\n\nNAME;Vorname;E-Mail;HCP;Start;Tee\nVale;Søren; Soren@Example.com;8,2;8.00;1\n;;;;;\nD'Arcy;Inès;;21,0;13.10;10",
        'windows-1252',
      ),
    ],
    [
      'last names first and an asterisk for the tenth tee',
      'player_name, email, handicap_index, Rd1 Tee Time\n"Vale, Søren", soren@example.com, 8.2, 8 AM\n"D\'Arcy, Inès", -, 21, 1:10 PM*',
    ],
    ['a workbook with the players on its second sheet', WORKBOOK],
  ])('reads %s', async (_description, content) => {
    expect((await previewFile(content)).entries).toMatchObject(EXPECTED_PLAYERS);
  });

  it('reads the chosen sheet', async () => {
    const file = await readSheetFile(WORKBOOK, { sheetName: 'Notes' });

    expect(file.rows).toEqual([{ rowNumber: 1, cells: ['Prizes at six'] }]);
  });

  it('reports a name that was decoded with the wrong code page', async () => {
    const { entries } = await previewFile(
      iconv.encode('Name;HCP\nŁukasz Wałek;4', 'windows-1250'),
      { encoding: 'windows-1252' },
    );

    expect(entries[0].problems[0].message).toContain('Some characters are unreadable');
  });

  it('reports UTF-8 for a file of ASCII characters', async () => {
    const file = await readSheetFile(Buffer.from('Name\nKim Dahl'), {});

    expect(file.encoding).toBe('UTF-8');
  });

  it('reads the chosen encoding', async () => {
    const { entries } = await previewFile(
      iconv.encode('Name;HCP\nŁukasz Wałek;4', 'windows-1250'),
      { encoding: 'windows-1250' },
    );

    expect(entries[0].name).toBe('Łukasz Wałek');
  });

  it('lists the rows that have no mapped value', async () => {
    expect(await previewFile('Group,Name\nMorning\n,Kim Dahl')).toMatchObject({
      ignoredRowNumbers: [2],
      canImport: true,
    });
  });
});

describe('cells', () => {
  it.each([
    ['08:05:00', '08:05'],
    ['805', '08:05'],
    ['1310', '13:10'],
    ['8h05', '08:05'],
    ['12:05 p.m.', '12:05'],
    ['12/06/2027 8:05', '08:05'],
    ['Sat 12 Jun 2027 8:05a', '08:05'],
    ['2027-06-12T08:05:00+01:00', '08:05'],
    ['0.336806', '08:05'],
  ])('reads the tee time %s', async (text, expectedTime) => {
    expect((await previewCell('Time', text)).start.localTime).toBe(expectedTime);
  });

  it.each([
    ['Time', '13.1', 'hours and minutes'],
    ['Time', '25:00', 'hours and minutes'],
    ['Time', '1:10', 'Add AM or PM'],
    ['Time;Hole', '8:00;19', 'from 1 to 18'],
    ['Time;Hole', '8:00*;1', 'The asterisk means the tenth tee'],
    ['Time', '2027-06-12T07:00:00Z', 'in UTC'],
    ['Handicap', '+10.1', 'from +10 to 54'],
    ['Handicap', '55', 'from +10 to 54'],
    ['Handicap', '12-Apr', 'from +10 to 54'],
    ['Handicap', '12;4', 'column without a heading'],
    ['Email', 'kim at example.com', 'e-mail address'],
    ['Tee', 'Purple', 'It has: Yellow, White'],
  ])('refuses %s "%s"', async (header, text, expectedMessage) => {
    expect((await previewCell(header, text)).problems[0].message).toContain(expectedMessage);
  });

  it.each([
    ['+2.3', -2.3],
    ['-2,3', -2.3],
    ['+0', 0],
    ['12.4M', 12.4],
    ['NH', null],
    ['WD', null],
  ])('reads the handicap %s', async (text, handicap) => {
    expect(await previewCell('Index', text)).toMatchObject({ handicap, problems: [] });
  });

  it('reads a number that its format shows with a plus as a plus handicap', async () => {
    const rows = [
      ['Name', 'Index'],
      ['Kim Dahl', { plus: 2.3 }],
      ['Lee Novak', 2.3],
    ];

    const { entries } = await previewFile(createWorkbook({ Players: rows }));

    expect(entries).toMatchObject([{ handicap: -2.3 }, { handicap: 2.3 }]);
  });

  it('reads team, gender and division', async () => {
    expect(await previewCell('Team;Sex;Flight', 'Herons;F;B')).toMatchObject({
      team: 'Herons',
      gender: 'women',
      division: 'B',
    });
  });

  it('reads the index and the tee set that follow a name', async () => {
    const { entries } = await previewFile('Player\n"Dahl, Kim (26.9 / 21 / 25) White"');

    expect(entries).toMatchObject([{ name: 'Kim Dahl', handicap: 26.9, teeSetId: 'white' }]);
  });

  it('reads a Tee column of colours as the tee set', async () => {
    expect((await previewCell('Tee', 'WHITE')).teeSetId).toBe('white');
  });

  it("refuses a workbook's error cell", async () => {
    const { entries } = await previewFile(
      createWorkbook({
        Players: [
          ['Name', 'HCP'],
          ['Kim Dahl', '#N/A'],
        ],
      }),
    );

    expect(entries[0].problems[0].message).toBe('"#N/A": Enter a handicap from +10 to 54');
  });

  it('refuses a totals row', async () => {
    const { entries } = await previewFile('Name,Handicap\nKim Dahl,4\nTotal,4');

    expect(entries[1].problems[0].message).toContain("not a player's name");
  });

  it("starts a shotgun's B flight one interval after A", async () => {
    const { entries } = await previewFile('Name,Time,Hole\nKim Dahl,9:00,7A\nLee Novak,9:00,7b');

    expect(entries.map((player) => player.start)).toEqual([
      { localTime: '09:00', startHole: 7, shotgunLabel: '7A' },
      { localTime: '09:10', startHole: 7, shotgunLabel: '7B' },
    ]);
  });

  it.each([
    ['Kim Dahl,\nKIM DAHL,', 'Row 2 has the same name'],
    ['Kim Dahl,k@example.com\nLee Dahl,K@example.com', 'Row 2 has the same e-mail address'],
  ])('refuses the duplicate in %j', async (rows, expectedMessage) => {
    const { entries } = await previewFile(`Name,Email\n${rows}`);

    expect(entries[1].problems[0].message).toContain(expectedMessage);
  });
});

describe('refused files', () => {
  it.each([
    ['an empty file', '\n,,\n', { code: 'start_list_empty' }],
    [
      'an xls workbook',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      { params: { reason: 'legacy_excel' } },
    ],
    ['a PDF', '%PDF-1.7\n1 0 obj', { params: { reason: 'binary' } }],
    ['a truncated workbook', WORKBOOK.subarray(0, 700), { params: { reason: 'damaged' } }],
    [
      'an unmatched quote',
      'Name\n"Kim Dahl\nLee Novak',
      { params: { reason: 'quotes', rowNumber: 2 } },
    ],
    ['too many rows', 'Kim Dahl\n'.repeat(5000), { params: { limit: 3000, unit: 'rows' } }],
    ['too much text', 'a'.repeat(2_000_000), { params: { limit: 1_572_864, unit: 'bytes' } }],
    ['too many columns', 'a,'.repeat(101), { params: { limit: 100, unit: 'columns' } }],
  ])('refuses %s', async (_description, content, expectedError) => {
    await expect(previewFile(content)).rejects.toMatchObject(expectedError);
  });

  it('refuses a small workbook that inflates past the file limit', async () => {
    const workbook = createWorkbook({ Players: [['a'.repeat(22_000_000)]] });

    await expect(previewFile(workbook)).rejects.toMatchObject({
      params: { limit: 20_971_520, unit: 'bytes' },
    });
  });

  it.each([
    ['CSV file', Buffer.from(CSV)],
    ['workbook', WORKBOOK],
  ])('gives a preview or an API error for a truncated or mutated %s', async (_format, content) => {
    const anyLength = fc.oneof(fc.constant(content.length), fc.nat(content.length));
    const anyMutations = fc.array(fc.tuple(fc.nat(content.length - 1), fc.nat(255)), {
      maxLength: 5,
    });

    await fc.assert(
      fc.asyncProperty(anyLength, anyMutations, async (length, mutations) => {
        const mutatedContent = Buffer.from(content);
        for (const [index, byte] of mutations) mutatedContent[index] = byte;

        const outcome = await previewFile(mutatedContent.subarray(0, length)).catch(
          (error) => error,
        );

        expect(outcome).toSatisfy((value) => value instanceof ApiError || 'canImport' in value);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
