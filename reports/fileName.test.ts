import * as fc from 'fast-check';

import { buildFileName } from './fileName';

const SUFFIX = 'Estimate - 2026-03-02.pdf';

function buildEstimateFileName(projectName: string): string {
  return buildFileName(projectName, 'Estimate', '2026-03-02');
}

test.each([
  ['Rear extension', 'Rear extension'],
  ['Flat 2/3: A & B <Ltd>', 'Flat 2 3 A & B Ltd'],
  ['../..\\.hidden.', 'hidden'],
  ['Deck 2.5 m²', 'Deck 2.5 m²'],
  ['50% #1?', '50 1'],
  ['Line\nbreak\u0000\u202e', 'Line break'],
  ['🏠 Home ❤️ 1️⃣', 'Home 1'],
  ['تجديد المطبخ', 'تجديد المطبخ'],
  ['रसोई 厨房 Küche', 'रसोई 厨房 Küche'],
])('converts %j to %j', (projectName, expectedName) => {
  expect(buildEstimateFileName(projectName)).toBe(`${expectedName} - ${SUFFIX}`);
});

test('omits a project name that has no safe character', () => {
  expect(buildEstimateFileName('🏠/..')).toBe(SUFFIX);
});

test('truncates four-byte letters at a character boundary', () => {
  expect(buildEstimateFileName('𠮷'.repeat(60))).toBe(`${'𠮷'.repeat(37)} - ${SUFFIX}`);
});

test('returns a valid file name for any project name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (projectName) => {
      const fileName = buildEstimateFileName(projectName);
      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|%#\p{Cc}\p{Cs}]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
