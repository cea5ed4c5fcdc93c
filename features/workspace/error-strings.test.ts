import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

const readSource = (path) => readFileSync(`features/${path}`, 'utf8');

const FEATURES_WITH_ERRORS = readdirSync('features', { recursive: true })
  .filter((path) => path.endsWith('locales.ts') && readSource(path).includes('errors:'))
  .map(dirname);

test.each(FEATURES_WITH_ERRORS)('the error strings of %s are imported at start-up', (feature) => {
  expect(readSource('workspace/error-strings.ts')).toContain(`import '@/features/${feature}';`);
  expect(readSource(`${feature}/index.ts`)).toContain("import './locales';");
});
