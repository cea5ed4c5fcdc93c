import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { createOffer } from '@/dev/fixtures/sales';
import { kyivDay } from '@domain/kyiv-time';
import { monthlyFeeOf } from '@domain/line-fees';
import { shiftDays } from '@domain/period';

import { apiAs, changeAtShownPrice } from '../support/api';

async function customer(lines = 1) {
  const company = await createCompany({ lines });
  const api = await apiAs(company.email);
  const request = (on, change) => changeAtShownPrice(api, on, change);
  return {
    company,
    lines: company.lines,
    api,
    request,
    activate: (offer, on = company.lines) => request(on, { type: 'offer', offerId: offer.id }),
    catalogue: async () => (await api.rpc('offer_catalogue')).offers,
    activeOn: async (line) => (await api.line(line)).offers,
  };
}

const reasons = async (outcome) => Object.keys((await outcome).skipped);

test('a tariff offer reaches the eligible lines, once each, at the price shown', async () => {
  const { company, lines, api, activate, catalogue, activeOn } = await customer([
    {},
    { tariffId: 'classic' },
    { tariffId: 'max' },
    { status: 'suspended' },
  ]);
  const offer = await createOffer(company, 'tariff', {
    eligibleTariffIds: ['start', 'classic'],
    oneTimeFee: 1000,
    durationMonths: 6,
  });
  const expected = {
    accepted: 2,
    price: { monthlyDifference: 9000 + 12_000, oneTimeFee: 2000 },
    skipped: { offer_other_tariff: [lines[2].id], line_suspended: [lines[3].id] },
  };
  expect(await catalogue()).toMatchObject([{ id: offer.id, eligibleCount: 2 }]);
  expect(await api.rpc('offer_eligibility', { p_offer_id: offer.id })).toEqual(expected);
  await expect(api.change(lines, { type: 'offer', offerId: offer.id })).rejects.toMatchObject({
    code: 'price_changed',
  });
  expect(await activate(offer)).toMatchObject(expected);
  expect(await activeOn(lines[0])).toEqual([]);

  await settlePending(company);
  expect((await api.line(lines[0])).tariffId).toBe('pro');
  expect(await activeOn(lines[0])).toMatchObject([
    { terms: { id: offer.id }, endsAt: expect.any(Number) },
  ]);
  expect(await reasons(activate(offer, [lines[0]]))).toEqual(['offer_active']);
  const discount = await createOffer(company, 'discount');
  expect(await reasons(activate(discount, [lines[0]]))).toEqual(['offer_not_combined']);

  await refeedLine(lines[0], { tariffId: 'start' });
  expect(await activeOn(lines[0])).toEqual([]);
  expect(await reasons(activate(offer, [lines[0]]))).toEqual(['offer_used']);
  expect((await activate(discount, [lines[0]])).price.monthlyDifference).toBe(-2250);
});

test('a refused bundle can be tried again, and ends when its service is turned off', async () => {
  const { company, lines, api, request, activate, activeOn } = await customer([
    {},
    { services: ['europe'] },
  ]);
  const offer = await createOffer(company, 'bundle');
  expect((await activate(offer)).skipped).toEqual({ offer_service_on: [lines[1].id] });
  await settlePending(company, 'Roaming is barred');
  expect(await activeOn(lines[0])).toEqual([]);

  expect((await activate(offer)).price.monthlyDifference).toBe(9000);
  await settlePending(company);
  expect((await api.line(lines[0])).serviceIds).toEqual(['europe']);
  expect(await activeOn(lines[0])).toMatchObject([{ terms: { id: offer.id }, endsAt: null }]);

  await request([lines[0]], { type: 'service', services: { europe: false } });
  await settlePending(company);
  expect(await activeOn(lines[0])).toEqual([]);
});

test('a change is priced from what the line pays under its offers, as they were agreed', async () => {
  const { company, lines, api, activate } = await customer([{}, { services: ['voicemail'] }, {}]);
  const offers = await Promise.all([
    createOffer(company, 'tariff', { durationMonths: 1 }),
    createOffer(company, 'discount'),
    createOffer(company, 'bundle'),
  ]);
  for (const [index, offer] of offers.entries()) await activate(offer, [lines[index]]);
  await operator('feedOffers', { rows: [{ ...offers[0], monthlyFee: 29_000 }] });
  await settlePending(company);

  const catalogue = await api.rpc('catalogue');
  const synced = await Promise.all(lines.map(api.line));
  const onDevice = (now) => synced.map((line) => monthlyFeeOf(line, catalogue, now));
  const onServer = async ({ id }) =>
    (
      await sql(
        'select (tariff_fee + services_fee)::int as fee from private.line_fees where line_id = $1',
        [id],
      )
    )[0].fee;
  const fees = [24_000, 12_750 + 1500, 15_000 + 9000];
  expect(onDevice(Date.now())).toEqual(fees);
  expect(await Promise.all(lines.map(onServer))).toEqual(fees);

  const toMax = { type: 'tariff', tariffId: 'max' };
  const difference = async (on, change) =>
    (await api.invoke('previewChange', { lineIds: on.map((it) => it.id), change })).price
      .monthlyDifference;
  expect(await difference([lines[0]], toMax)).toBe(50_000 - 24_000);
  expect(await difference(lines, toMax)).toBe(3 * 50_000 - 24_000 - 12_750 - 15_000);
  expect(await difference(lines, { type: 'service', services: { europe: false } })).toBe(-9000);
  await expect(api.change([lines[0]], toMax, { monthlyDifference: 20_000 })).rejects.toMatchObject({
    code: 'price_changed',
  });

  expect(onDevice(synced[0].offers[0].endsAt)).toEqual([30_000, ...fees.slice(1)]);
  await sql('update line_offers set ends_at = now() where line_id = $1', [lines[0].id]);
  expect(await difference([lines[0]], toMax)).toBe(50_000 - 30_000);
});

test('an offer takes turns with a change of tariff or of its own service', async () => {
  const { company, lines, request, activate } = await customer(4);
  const offer = await createOffer(company, 'bundle');
  const changes = [
    { type: 'tariff', tariffId: 'max' },
    { type: 'service', services: { europe: true } },
    { type: 'service', services: { voicemail: true } },
  ];
  for (const [index, change] of changes.entries()) await request([lines[index]], change);
  const { accepted, skipped } = await activate(offer);
  expect(accepted).toBe(2);
  expect(skipped.change_in_progress.sort()).toEqual([lines[0].id, lines[1].id].sort());

  const afterOffer = [];
  for (const change of changes) afterOffer.push(await reasons(request([lines[3]], change)));
  expect(afterOffer).toEqual([['change_in_progress'], ['change_in_progress'], []]);
});

test('expired, withdrawn and other companies’ offers are neither listed nor activated', async () => {
  const { company, activate, catalogue } = await customer();
  const today = kyivDay(Date.now());
  const closed = {
    offer_expired: await createOffer(company, 'discount', { validUntil: shiftDays(today, -1) }),
    not_offered: await createOffer(company, 'discount', { available: false }),
    not_found: await createOffer(await createCompany(), 'discount'),
  };
  for (const [code, offer] of Object.entries(closed)) {
    await expect(activate(offer)).rejects.toMatchObject({ code });
  }
  const lastDay = await createOffer(company, 'discount', { validUntil: today });
  expect((await catalogue()).map((offer) => offer.id)).toEqual([lastDay.id]);
  expect((await activate(lastDay)).accepted).toBe(1);
});

test('an offer feed keeps an audience that it leaves out, and names what is wrong', async () => {
  const { companyRefs, ...offer } = await createOffer(await createCompany(), 'bundle');
  const feed = (fields) => operator('feedOffers', { rows: [{ ...offer, ...fields }] });
  expect([await feed({ companyRefs }), await feed({})]).toEqual([{ changed: 0 }, { changed: 0 }]);
  expect(await feed({ companyRefs: null, available: false })).toEqual({ changed: 1 });
  for (const [field, fields] of [
    ['serviceId', { serviceId: 'roaming' }],
    ['eligibleTariffIds', { eligibleTariffIds: ['none'] }],
    ['companyRefs', { companyRefs: ['nobody'] }],
    ['id', { serviceId: 'voicemail' }],
  ]) {
    await expect(feed(fields)).rejects.toMatchObject({ details: { issues: [{ row: 1, field }] } });
  }
});

test('an offer duration is counted in Kyiv months', async () => {
  const [{ endsAt }] = await sql(
    `select private.add_kyiv_months('2026-03-01T00:30+02', 1) as "endsAt"`,
  );
  expect(endsAt.getTime()).toBe(Date.parse('2026-04-01T00:30+03:00'));
});
