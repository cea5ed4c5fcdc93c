import { readdirSync } from 'node:fs';

// Imported here, so that its hooks apply to every suite and not only to the first to import it.
import '../support/native';

const SUITE_FILES = readdirSync(__dirname).filter((file) => file.endsWith('.suite.tsx'));

// Jest loads the whole app again for each test file, which takes longer than most suites' tests.
describe.each(SUITE_FILES)('%s', (file) => {
  jest.requireActual(`./${file}`);
});
