import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import type {InlineConfig, Plugin} from 'vite';
import type {Dataset} from '../../src/domain/dataset/datasetSchema';
import {createDatasetHostPlugin} from './createDatasetHostPlugin';

/** Libraries ship their browser builds as .web.js files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** ReanimatedSwipeable ships with uncompiled worklets. Metro compiles them through babel.config.js. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: /ReanimatedSwipeable\.js$/},
    async handler(code, filename) {
      const plugins = ['react-native-worklets/plugin'];
      const result = await transformAsync(code, {filename, plugins, configFile: false, parserOpts: {plugins: ['jsx']}});
      return result?.code;
    },
  },
};

export function createViteConfig(dataset: Dataset, usesSampleData: boolean): InlineConfig {
  return {
    configFile: false,
    root: 'dev',
    plugins: [react(), createDatasetHostPlugin(dataset)],
    define: {__DEV__: 'true', __USES_SAMPLE_DATA__: String(usesSampleData), global: 'globalThis'},
    resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions: EXTENSIONS},
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: {'.js': 'jsx'}, plugins: [workletsPlugin]},
    },
  };
}
