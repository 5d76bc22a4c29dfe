import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import version from './version.json';

const SCRIPT_PATH = path.join(__dirname, '../scripts/buildData.mts');
const GENERATED_FILE_NAMES = ['markets.json', 'costRates.json', 'localRates.json', 'version.json'];

let dataDirectory;

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'quoin-data-'));
  for (const name of ['sources', 'version.json']) {
    cpSync(path.join(__dirname, name), path.join(dataDirectory, name), { recursive: true });
  }
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

function runBuild() {
  return spawnSync(process.execPath, [SCRIPT_PATH, dataDirectory], { encoding: 'utf8' });
}

function readOutput(fileName) {
  return readFileSync(path.join(dataDirectory, fileName), 'utf8');
}

function readDataVersion() {
  return JSON.parse(readOutput('version.json')).dataVersion;
}

function editSource(fileName, pattern, replacement) {
  const filePath = path.join(dataDirectory, 'sources', fileName);
  const text = readFileSync(filePath, 'utf8');
  expect(text).toMatch(pattern);
  writeFileSync(filePath, text.replace(pattern, replacement));
}

test('builds the committed JSON from the sources', () => {
  expect(runBuild().status).toBe(0);
  for (const fileName of GENERATED_FILE_NAMES) {
    expect(readOutput(fileName)).toBe(readFileSync(path.join(__dirname, fileName), 'utf8'));
  }
});

test.each([
  ['markets-reference.csv', /(?<=^DE,Germany,EUR,)[\d.]+/m],
  ['cost-rates.csv', /(?<=^kitchen,basic,)\d+/m],
  ['local-rates.csv', /(?<=^US,kitchen,USD,)\d+/m],
])('increments dataVersion when a figure in %s changes', (fileName, pattern) => {
  editSource(fileName, pattern, '2');
  runBuild();
  expect(readDataVersion()).toBe(version.dataVersion + 1);
});

test('keeps dataVersion when only a market name changes', () => {
  editSource('markets-reference.csv', 'Germany', 'Federal Republic of Germany');
  expect(runBuild().status).toBe(0);
  expect(readDataVersion()).toBe(version.dataVersion);
});

test.each([
  ['markets-reference.csv', /(?<=^DE,Germany,EUR,)[\d.]+/m, 'n/a', 'pppFactor'],
  ['cost-rates.csv', /(?<=^kitchen,basic,\d+,)\d+/m, '99', 'must sum to 100'],
  ['currency-digits.csv', /^JPY,0\n/m, '', '"JPY"'],
  ['market-aliases.csv', /^NA,.*\n/m, '', '"NA"'],
])('rejects an invalid %s and names the cause', (fileName, pattern, replacement, expectedCause) => {
  editSource(fileName, pattern, replacement);
  const { status, stderr } = runBuild();
  expect(status).toBe(1);
  expect(stderr).toContain(fileName);
  expect(stderr).toContain(expectedCause);
});
