import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'release-config-'));
afterAll(() => rmSync(directory, { recursive: true }));

function checkFile(filePath: string) {
  return spawnSync(process.execPath, ['scripts/checkReleaseConfig.js'], {
    env: { ENVFILE: filePath },
    encoding: 'utf8',
  });
}

function checkContent(content: string) {
  const filePath = path.join(directory, '.env');
  writeFileSync(filePath, content);
  return checkFile(filePath);
}

const failureWith = (text: string) => ({
  status: 1,
  stderr: expect.stringContaining(text),
});

it.each([
  'API_BASE_URL=https://api.example.ph',
  'API_BASE_URL="https://api.example.ph"\r\nMAPBOX_ACCESS_TOKEN=pk.a\r\n',
])('accepts %j', content => {
  expect(checkContent(content)).toMatchObject({ status: 0, stderr: '' });
});

it.each([
  '',
  'API_BASE_URL=http://api.example.ph',
  'API_BASE_URL=https://',
  '# API_BASE_URL=https://api.example.ph',
])('refuses the API address in %j', content => {
  expect(checkContent(content)).toMatchObject(failureWith('an https URL'));
});

it('refuses the unchanged example file', () => {
  expect(checkContent(readFileSync('.env.example', 'utf8'))).toMatchObject(
    failureWith('an https URL'),
  );
});

it('refuses a secret Mapbox token', () => {
  expect(
    checkContent('API_BASE_URL=https://a.example.ph\nMAPBOX_ACCESS_TOKEN=sk.a'),
  ).toMatchObject(failureWith('public token'));
});

it('refuses a missing file', () => {
  expect(checkFile(path.join(directory, 'absent'))).toMatchObject(
    failureWith('does not exist'),
  );
});
