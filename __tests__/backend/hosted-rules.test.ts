// What a hosted project enforces, and a local one may not.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { sql } from '@/dev/backend/database';
import { filesUnder } from '@/dev/fingerprint';
import { RELEASE } from '@/scripts/operator/doctor/release';
import { FUNCTION_SECRETS } from '@domain/operator/health';

const read = (path) => readFileSync(path, 'utf8');

/** Each UPDATE or DELETE with no WHERE of its own. */
function unboundedWrites(source) {
  const scopes = [];
  let rest = source.replace(/--.*|'[^']*'/g, '');
  while (/\([^()]*\)/.test(rest)) {
    rest = rest.replace(/\(([^()]*)\)/g, (_, inner) => scopes.push(inner) && ' ');
  }
  return [rest, ...scopes]
    .flatMap((scope) => scope.match(/\b(update|delete\s+from)\s+\w+\.\w+[^;]*/gi) ?? [])
    .filter((statement) => !/\bwhere\b/i.test(statement));
}

test('every UPDATE and DELETE has a WHERE, as safeupdate demands', async () => {
  expect(unboundedWrites('update public.a set b = (select 1 where true);')).toHaveLength(1);
  const functions = await sql(`
    select pg_get_functiondef(oid) as source from pg_proc
    where prokind = 'f' and pronamespace::regnamespace::text in ('public', 'private')`);
  expect(functions.flatMap(({ source }) => unboundedWrites(source))).toEqual([]);
});

test("the service role's functions need no table grants, which a new project does not give", async () => {
  const invokers = await sql(`
    select proname from pg_proc
    where pronamespace = 'public'::regnamespace and not prosecdef
      and not has_function_privilege('authenticated', oid, 'execute')`);
  expect(invokers).toEqual([]);
});

test('no migration reshapes the auth and storage schemas, or deletes from them', () => {
  const forbidden =
    /((create|alter|drop) (or replace )?(table|function|view)|index \w+ on|delete from) (auth|storage)\./i;
  expect(filesUnder('supabase/migrations').filter((it) => forbidden.test(read(it)))).toEqual([]);
});

test('every function is deployed with the import map, and checks its caller itself', () => {
  const config = read('supabase/config.toml');
  const section = (name) =>
    `[functions.${name}]\nverify_jwt = false\nimport_map = "./functions/deno.json"`;
  expect(RELEASE.functions.filter((name) => !config.includes(section(name)))).toEqual([]);
});

test('the doctor and the example file know every secret and bucket', async () => {
  const known = Object.keys(FUNCTION_SECRETS);
  expect(Object.keys(parseEnv(read('supabase/secrets.example.env'))).sort()).toEqual(known.sort());
  const code = filesUnder('supabase/functions').map(read).join();
  expect(known).toEqual(
    expect.arrayContaining(code.match(/(?<=requiredSetting\(')(?!SUPABASE_)\w+/g)),
  );
  const buckets = await sql('select id from storage.buckets order by id');
  expect(buckets.map(({ id }) => id)).toEqual(RELEASE.buckets);
});

test("the sign-in mail links to the site, since Auth's templates blank a liniya:// link", () => {
  expect(read('supabase/templates/sign-in.html').match(/href="[^"]*"/g)).toEqual([
    'href="{{ .SiteURL }}/sign-in/confirm?token_hash={{ .TokenHash }}"',
  ]);
});
