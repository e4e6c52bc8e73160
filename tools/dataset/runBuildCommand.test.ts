import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {formatServicesCsv, runWithInput} from './inputFixtures';
import {runBuildCommand} from './runBuildCommand';

const logger = {log: jest.fn(), warn: jest.fn()};

function runCommand(inputDirectory: string, baseUrl = 'https://example.org') {
  runBuildCommand(
    ['--input', inputDirectory, '--output', join(inputDirectory, 'output'), '--base-url', baseUrl],
    logger,
  );
}

describe('runBuildCommand', () => {
  beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-08T00:00:00Z')}));
  afterEach(() => jest.useRealTimers());

  it('writes the manifest and the dataset file', () => {
    runWithInput({}, inputDirectory => {
      runCommand(inputDirectory);

      expect(readdirSync(join(inputDirectory, 'output')).sort()).toEqual([
        expect.stringMatching(/^dataset-[0-9a-f]{64}\.json$/),
        'manifest.json',
      ]);
    });
  });

  it('writes nothing when the input has an error', () => {
    runWithInput({services: formatServicesCsv({day: 'Someday'})}, inputDirectory => {
      expect(() => runCommand(inputDirectory)).toThrow('services.csv, line 2, column day, value "Someday"');
      expect(existsSync(join(inputDirectory, 'output'))).toBe(false);
    });
  });

  it.each(['example.org', 'https://example.org/?key=1'])('rejects the base URL %s', baseUrl => {
    expect(() => runCommand('input', baseUrl)).toThrow('--base-url must be an http(s) URL');
  });

  it('reports the usage when an option is missing', () => {
    expect(() => runBuildCommand(['--input', 'input'], logger)).toThrow('Usage: npm run dataset:build');
  });
});
