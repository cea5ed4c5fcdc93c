import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { say } from '@/dev/fixtures/chat';
import { settlePending } from '@/dev/fixtures/company';
import { EID } from '@/dev/fixtures/esim';
import { blankPdf, issueDocument, mailSignCode, pngOfSize, uploadAs } from '@/dev/fixtures/files';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { createGoldenNumbers, createOffer } from '@/dev/fixtures/sales';
import { waitFor } from '@/dev/wait-for';
import { kyivDay } from '@domain/kyiv-time';

import { changeAtShownPrice } from './api';
import { fileRequest, managedCompany } from './managed-company';

async function uploadChatImage({ client }, company) {
  const path = `${company.id}/${randomUUID()}.png`;
  await client.storage.from('chat').upload(path, pngOfSize(200), { contentType: 'image/png' });
  return { path, name: 'photo.png' };
}

/** A company that has used every feature. Each text that it wrote holds `secret`. */
export async function busyCompany() {
  const secret = `secret-${randomUUID().slice(0, 8)}`;
  const { company, api, manager, managerEmail } = await managedCompany({
    name: secret,
    lines: Array(5).fill({ label: secret, forwarding: { busy: { target: '+380442221100' } } }),
  });
  const [account] = company.accounts;
  const [used, waiting, holding] = company.lines;
  const today = kyivDay(Date.now());

  await operator('feedTransactions', {
    rows: [charge(used, 7_654_321, { description: secret }), topUp(account, 1_234_567)],
  });
  const offer = await createOffer(company, 'bundle', { title: secret });
  await changeAtShownPrice(api, [used], { type: 'offer', offerId: offer.id });
  await api.write('createEsim', { lineId: used.id, eid: EID });
  await settlePending(company);
  const { batchId } = await changeAtShownPrice(api, [waiting], { type: 'tariff', tariffId: 'pro' });

  const [heldNumber, freeNumber] = await createGoldenNumbers([{}, {}]);
  await api.write('reserveGolden', { lineId: holding.id, msisdn: heldNumber });

  const pdf = () => ({ name: `${secret}.pdf`, bytes: blankPdf() });
  const requestId = await fileRequest(api, {
    description: secret,
    attachments: [await uploadAs(api, company.id, pdf())],
  });
  await manager.write('setRequestStatus', { requestId, status: 'needsInfo', text: secret });
  const documentId = await issueDocument(manager, company.id, { title: secret });
  await say(api, company, secret, { image: await uploadChatImage(api, company) });

  const report = {
    type: 'itemisedBill',
    period: { from: today, to: today },
    accountIds: [account.id],
    lineIds: [used.id],
    format: 'xlsx',
    language: 'en',
    options: { withDetail: true, costCentres: 'posted' },
  };
  const { reportId } = await api.write('submitReport', {
    ...report,
    keep: { name: secret, monthly: false, preset: null },
  });
  await waitFor('the report', async () => {
    return (await api.rpc('get_report', { p_report_id: reportId })).state === 'ready';
  });
  const [saved] = await sql('select id from saved_reports where company_id = $1', [company.id]);

  return {
    ...{ secret, company, api, manager, today, offer, batchId, heldNumber, freeNumber },
    ...{ managerEmail, requestId, documentId, report, reportId, savedReportId: saved.id },
    coordinatorId: (await api.rpc('my_profile')).id,
    wrongDocumentId: await issueDocument(manager, company.id, { title: secret }),
    otherDocumentId: await issueDocument(manager, company.id, { title: secret }),
    signCode: await mailSignCode(api, company.email, documentId),
    unissuedFile: await uploadAs(manager, company.id, pdf()),
  };
}
