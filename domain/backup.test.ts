import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import {
  buildBackup,
  buildProfile,
  buildProject,
  buildQuote,
  LOGO_BASE64,
  TIMESTAMP,
} from '@/tests/support/builders';

import { parseBackup, planImport, serializeBackup } from './backup';
import { buildClientSchedule } from './markup';
import { buildMaterialGuide } from './materials';
import { sumValues } from './money';
import { compareQuotes } from './quotes';

const FIXTURE_TEXT = readFileSync(join(__dirname, '../tests/fixtures/backup-v1.json'), 'utf8');
const LATER_TIMESTAMP = '2026-04-01T00:00:00.000Z';

function replaceValue(path, value) {
  const content = JSON.parse(FIXTURE_TEXT);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], content);
  parent[path.at(-1)] = value;
  return JSON.stringify(content);
}

function listPaths(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.keys(node).flatMap((key) => [
    [key],
    ...listPaths(node[key]).map((path) => [key, ...path]),
  ]);
}

describe('parseBackup', () => {
  const { backup } = parseBackup(FIXTURE_TEXT);

  it('reads what serializeBackup writes', () => {
    const original = buildBackup({ projects: [buildProject({ quotes: [buildQuote()] })] });
    expect(parseBackup(serializeBackup(original))).toEqual({ backup: original });
  });

  it.each([
    ['with a byte order mark', `\ufeff${FIXTURE_TEXT}`],
    ['with CRLF', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['re-indented', JSON.stringify(JSON.parse(FIXTURE_TEXT), null, '\t')],
  ])('reads the same backup %s', (_, text) => {
    expect(parseBackup(text).backup.projects).toEqual(backup.projects);
  });

  it.each(['', 'Name,Size\nLoft,30', '%PDF-1.7', 'null', '[]', '{"projects":[]}'])(
    'rejects %j as not a backup',
    (text) => {
      expect(parseBackup(text)).toEqual({ errorCode: 'notABackup' });
    },
  );

  it('recognizes a file truncated anywhere after its header', () => {
    fc.assert(
      fc.property(fc.integer({ min: 30, max: FIXTURE_TEXT.trim().length - 1 }), (length) => {
        expect(parseBackup(FIXTURE_TEXT.slice(0, length))).toEqual({ errorCode: 'truncated' });
      }),
    );
  });

  it('reports a syntax error in a complete file as damaged', () => {
    expect(parseBackup(FIXTURE_TEXT.replace('71250', 'NaN'))).toEqual({ errorCode: 'damaged' });
  });

  it('recognizes a newer format whatever its content', () => {
    const text = '{"format":"quoin-backup","formatVersion":2}';
    expect(parseBackup(text)).toEqual({ errorCode: 'newerFormat' });
  });

  it.each([
    ['totals that do not reconcile', ['projects', 0, 'snapshot', 'labour'], 1],
    ['a repeated project', ['projects', 1], backup.projects[0]],
    ['a logo that is not a PNG', ['business', 'logoBase64'], 'PHN2Zz4='],
    ['a logo with incomplete base64', ['business', 'logoBase64'], LOGO_BASE64.slice(0, -3)],
    ['a logo over 5 MB', ['business', 'logoBase64'], 'iVBORw0KGgo'.padEnd(7_000_000, 'A')],
  ])('rejects %s as damaged', (_, path, value) => {
    expect(parseBackup(replaceValue(path, value)).errorCode).toBe('damaged');
  });

  it('drops an entitlement', () => {
    expect(parseBackup(replaceValue(['entitlement'], { tier: 'trade' }))).toEqual({ backup });
  });

  it('rejects arbitrary text without throwing', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
        expect(parseBackup(text)).toEqual({ errorCode: 'notABackup' });
      }),
    );
  });

  it('accepts a changed value only if every project can still be calculated', () => {
    const pathArbitrary = fc.constantFrom(...listPaths(JSON.parse(FIXTURE_TEXT)));
    const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.nat(100), fc.double());
    fc.assert(
      fc.property(pathArbitrary, valueArbitrary, (path, value) => {
        for (const project of parseBackup(replaceValue(path, value)).backup?.projects ?? []) {
          const { lines, contingency, clientTotal } = buildClientSchedule(project);
          expect(sumValues(lines.map((line) => line.amount)) + contingency).toBe(clientTotal);
          const amounts = [
            ...compareQuotes(project).rows.map((row) => row.likeForLikeAmount),
            ...buildMaterialGuide(project).map((row) => row.unitCost),
          ];
          expect(amounts.every(Number.isFinite)).toBe(true);
        }
      }),
      { numRuns: 1500 },
    );
  });
});

describe('planImport', () => {
  const local = buildProject({
    quotes: [buildQuote({ id: 'shared' }), buildQuote({ id: 'local-only' })],
  });
  const plan = (fields, profile = buildProfile()) =>
    planImport(buildBackup(fields), new Map([[local.id, local]]), profile);

  it('adds a project with an unknown id', () => {
    const imported = buildProject({ id: 'other' });
    expect(plan({ projects: [imported] })).toEqual({
      added: [imported],
      updated: [],
      unchangedCount: 0,
      business: null,
    });
  });

  it.each([TIMESTAMP, '2025-01-01T00:00:00.000Z'])('ignores a copy updated at %s', (updatedAt) => {
    const projects = [buildProject({ name: 'Imported', updatedAt })];
    expect(plan({ projects })).toMatchObject({ added: [], updated: [], unchangedCount: 1 });
  });

  it('takes a newer copy and keeps quotes that only this device has', () => {
    const quote = buildQuote({ id: 'shared', amount: 5 });
    const imported = buildProject({
      name: 'Imported',
      quotes: [quote],
      updatedAt: LATER_TIMESTAMP,
    });
    expect(plan({ projects: [imported] }).updated).toEqual([
      { ...imported, quotes: [quote, local.quotes[1]] },
    ]);
  });

  it.each([null, '2025-01-01T00:00:00.000Z'])('replaces a profile updated at %s', (updatedAt) => {
    const business = buildProfile();
    expect(plan({ business }, buildProfile({ updatedAt })).business).toBe(business);
  });

  it.each([TIMESTAMP, LATER_TIMESTAMP])('keeps a profile updated at %s', (updatedAt) => {
    expect(plan({ business: buildProfile() }, buildProfile({ updatedAt })).business).toBeNull();
  });
});
