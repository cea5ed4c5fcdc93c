import type { Account } from '@domain/account';
import { kyivDay } from '@domain/kyiv-time';
import type { Language } from '@domain/language';
import { type PeriodPreset, presetPeriod } from '@domain/period';
import type { ReportFormat, ReportSubmission, ReportType } from '@domain/report';

import { DEMO_COLLEAGUE, DEMO_COMPANIES } from './cast';
import type { DemoPart } from './part';
import type { Api } from '../backend/api';
import { builtReport, queueReport } from '../fixtures/reports';

interface Extras extends Pick<ReportSubmission, 'accountIds' | 'lineIds' | 'options'> {
  language?: Language;
  keep?: { name: string; monthly: boolean };
}
type Order = [type: ReportType, preset: PeriodPreset, format: ReportFormat, extras?: Extras];

function submissionOf(
  ...[type, preset, format, { keep, ...extras } = {}]: Order
): ReportSubmission {
  const period = presetPeriod(preset, kyivDay(Date.now()));
  return { type, period, format, language: 'en', ...extras, keep: keep && { ...keep, preset } };
}

const build = (author: Api, ...order: Order): Promise<unknown> =>
  builtReport(author, submissionOf(...order));

export const reportsDemo: DemoPart = {
  async load({ as }) {
    const coordinator = await as(DEMO_COMPANIES.large.coordinator);
    const colleague = await as(DEMO_COLLEAGUE);
    const [, fleet] = await coordinator.rpc<Account[]>('list_accounts');
    const { lines } = await coordinator.sync();
    const driver = lines.find((line) => line.accountId === fleet?.id && line.status === 'active');
    if (!fleet || !driver) throw new Error('The demo company lacks the lines to report on');

    await build(coordinator, 'balances', 'last12Months', 'xlsx');
    await build(colleague, 'changeLog', 'thisMonth', 'pdf');
    const tooLong = submissionOf('itemisedBill', 'last12Months', 'pdf', {
      options: { withDetail: true },
    });
    const reportId = await queueReport(DEMO_COLLEAGUE, tooLong);
    await colleague.write('manageReport', { reportId, action: 'cancel' });
    await build(colleague, 'itemisedBill', 'lastQuarter', 'pdf', {
      lineIds: [driver.id],
      options: { withDetail: true },
    });
    await build(colleague, 'register', 'thisMonth', 'xlsx', {
      accountIds: [fleet.id],
      keep: { name: 'Fleet numbers', monthly: false },
    });
    await build(coordinator, 'unusedNumbers', 'lastMonth', 'pdf');
    await build(coordinator, 'payments', 'lastQuarter', 'pdf');
    await build(coordinator, 'costAllocation', 'lastMonth', 'pdf', {
      keep: { name: 'Spend by department', monthly: true },
    });
    await build(coordinator, 'itemisedBill', 'lastMonth', 'xlsx', {
      keep: { name: 'Bill for accounting', monthly: true },
    });
    await build(coordinator, 'balances', 'lastMonth', 'pdf');

    const roaster = await as(DEMO_COMPANIES.small.coordinator);
    await build(roaster, 'payments', 'last12Months', 'xlsx', { language: 'uk' });
    await build(roaster, 'itemisedBill', 'lastMonth', 'pdf', {
      language: 'uk',
      keep: { name: 'Рахунок для бухгалтерії', monthly: true },
    });
  },
};
