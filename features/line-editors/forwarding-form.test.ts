import * as fc from 'fast-check';

import { changesForwarding, forwardingFields, forwardingFormSchema } from './forwarding-form';

const OFFICE = { target: '+380442000100' };
const line = { msisdn: '+380501234567', forwarding: { busy: OFFICE } };
const on = (target, delaySec = 20) => ({ setting: 'on', target, delaySec });
const off = { ...on(''), setting: 'off' };

function submit(forLine, fields) {
  const { data, error } = forwardingFormSchema(forLine).safeParse({
    ...forwardingFields(forLine),
    ...fields,
  });
  return data ?? error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
}

test.each(['050 123 45 67', '+38 (050) 123-45-67', '380501234567', '501234567'])(
  '%s is a target for other lines, and refused on its own',
  (typed) => {
    expect(submit(undefined, { busy: on(typed) })).toEqual({ busy: { target: line.msisdn } });
    expect(submit(line, { busy: on(typed) })).toEqual(['busy.target forward_to_self']);
  },
);

test.each(['', '050 123 45 6', '112', '+380501234567 ext. 12'])('"%s" is not a number', (typed) => {
  expect(submit(line, { always: on(typed) })).toEqual(['always.target invalid_phone']);
});

test('landlines and foreign numbers are good targets', () => {
  expect(
    submit(line, { noAnswer: on('(044) 200-01-00', 15), unreachable: on('+48 512 345 678') }),
  ).toEqual({ noAnswer: { ...OFFICE, delaySec: 15 }, unreachable: { target: '+48512345678' } });
});

test('"always" keeps the conditions that it hides, whatever was typed in them', () => {
  expect(submit(line, { always: on(OFFICE.target), busy: off, noAnswer: on('11') })).toEqual({
    always: OFFICE,
  });
});

test('the same target typed another way is no change, and bulk "off" always is one', () => {
  expect(submit(line, { busy: on('0442000100'), unreachable: off })).toEqual({});
  expect(submit(undefined, { unreachable: off })).toEqual({ unreachable: null });
});

test('the edit takes a line from its rules to the wanted ones, and holds nothing else', () => {
  const target = fc.constantFrom(OFFICE.target, '+380671112233');
  const rule = fc.record({ target });
  const delayed = fc.record({ target, delaySec: fc.integer({ min: 5, max: 30 }) });
  const rules = fc.record(
    { busy: rule, noAnswer: delayed, unreachable: rule },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(rules, rules, (held, wanted) => {
      const before = { ...line, forwarding: held };
      const fields = forwardingFields({ ...line, forwarding: wanted });
      const differing = Object.keys({ ...held, ...wanted }).filter(
        (condition) => JSON.stringify(held[condition]) !== JSON.stringify(wanted[condition]),
      );
      expect(submit(before, fields)).toEqual(
        Object.fromEntries(differing.map((condition) => [condition, wanted[condition] ?? null])),
      );
      expect(changesForwarding(fields, before)).toBe(differing.length > 0);
    }),
  );
});
