import {parseArgs} from 'node:util';

const USAGE = 'Usage: npm run dataset:build -- --input DIR --output DIR --base-url URL';

export interface BuildArguments {
  inputDirectory: string;
  outputDirectory: string;
  baseUrl: string;
}

export function parseArguments(args: string[]): BuildArguments {
  const {values} = parseArgs({
    args,
    options: {input: {type: 'string'}, output: {type: 'string'}, 'base-url': {type: 'string'}},
  });
  const {input, output, 'base-url': baseUrl} = values;
  if (!input || !output || !baseUrl) {
    throw new Error(USAGE);
  }
  if (!/^https?:\/\/[^\s?#]+$/.test(baseUrl) || !URL.canParse(baseUrl)) {
    throw new Error(`--base-url must be an http(s) URL with no query or fragment, received "${baseUrl}"`);
  }
  return {inputDirectory: input, outputDirectory: output, baseUrl};
}
