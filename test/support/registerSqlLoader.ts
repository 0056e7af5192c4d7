import { readFileSync } from 'node:fs';

// Metro and Jest inline .sql imports through Babel. The benchmarks run in plain Node, which needs this loader.
require.extensions['.sql'] = (sqlModule, path) => {
  sqlModule.exports = readFileSync(path, 'utf8');
};
