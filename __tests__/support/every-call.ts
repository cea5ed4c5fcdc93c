import { readdirSync } from 'node:fs';

import { EID } from '@/dev/fixtures/esim';
import { FREE } from '@domain/change';
import { monthOf } from '@domain/kyiv-time';

export const FUNCTION_NAMES = readdirSync('supabase/functions').filter((it) =>
  /^[a-z]+$/i.test(it),
);

/** Called by other systems, with a secret of their own. */
export const SYSTEM_FUNCTIONS = ['beforeUserCreated', 'operator', 'tick'];

/** A call's data, or its refusal. */
export const outcomeOf = (call) =>
  call.then(
    (data) => ({ status: 200, data }),
    ({ status, code, details, message }) => ({ status, code: code ?? message, details }),
  );

/**
 * One good call of each RPC and function, about a busyCompany. `by` is who may make it. Made in this
 * order, they all succeed.
 */
export function everyCall(busy) {
  const { company, today, batchId, requestId, documentId, report, reportId } = busy;
  const [used, , holding, spare, other] = company.lines.map((line) => line.id);
  const accountId = company.accounts[0].id;
  const statement = { p_account_id: accountId, p_from: today, p_to: today };
  const ofLine = { p_line_id: used };
  const ofBatch = { p_batch_id: batchId };
  const ofCompany = { p_company_ids: [company.id] };
  const noAnswer = { target: '+380442221100', delaySec: 10 };
  const change = { lineIds: [spare], change: { type: 'forwarding', forwarding: { noAnswer } } };
  const hold = { lineId: other, msisdn: busy.freeNumber };

  const calls = (by, kind, inputs) =>
    Object.entries(inputs).map(([name, input]) => ({ by, kind, name, input }));

  return [
    ...calls(busy.api, 'rpc', {
      account_totals: statement,
      account_transactions: statement,
      activity: {},
      activity_authors: {},
      admit_caller: {},
      batch_progress: ofBatch,
      batch_request: ofBatch,
      batch_results: ofBatch,
      catalogue: {},
      count_unread_notifications: {},
      count_unread_requests: {},
      esim_of_line: ofLine,
      get_document: { p_document_id: documentId },
      get_report: { p_report_id: reportId },
      get_request: { p_request_id: requestId },
      golden_catalogue: {},
      golden_of_line: { p_line_id: holding },
      line_detail: ofLine,
      line_history: ofLine,
      list_accounts: {},
      list_documents: ofCompany,
      list_muted_categories: {},
      list_notifications: {},
      list_reports: {},
      list_requests: ofCompany,
      list_saved_reports: {},
      mark_chat_read: { p_position: 1 },
      mark_notifications_read: { p_from: 0, p_through: 2 ** 50 },
      mark_request_read: { p_request_id: requestId, p_entry_id: 2 ** 50 },
      month_spenders: { p_month: monthOf(today) },
      monthly_spend: { p_account_id: accountId },
      my_profile: {},
      offer_catalogue: {},
      offer_eligibility: { p_offer_id: busy.offer.id },
      pulse: {},
      read_thread: { p_company_id: company.id },
      set_my_language: { p_language: 'en' },
      switch_category: { p_category: 'reports', p_on: false },
      sync_lines: {},
      unfinished_changes: {},
    }),
    ...calls(busy.manager, 'rpc', {
      count_unanswered_threads: {},
      list_managed_companies: {},
      list_threads: { p_search: busy.secret },
      mark_thread_answered: { p_company_id: company.id, p_position: 1 },
      queued_batches: {},
      queued_operations: ofBatch,
      staff_reports: {},
      withdraw_document: { p_document_id: busy.wrongDocumentId },
    }),
    ...calls(busy.api, 'write', {
      previewChange: change,
      requestChange: { ...change, shownPrice: FREE },
      saveNotes: {
        kind: 'import',
        fileName: 'people.csv',
        rows: [{ lineId: spare, notes: { label: 'Olena', monthlyLimit: 100 }, seen: {} }],
      },
      setBalanceThreshold: { accountId, threshold: 100 },
      reserveGolden: hold,
      releaseGolden: hold,
      confirmGolden: {
        lineId: holding,
        msisdn: busy.heldNumber,
        shownPrice: { ...FREE, oneTimeFee: 500_000 },
      },
      createEsim: { lineId: spare, eid: EID },
      fileRequest: {
        type: 'accountAction',
        kind: 'replaceSim',
        fields: { lineIds: [used], simReason: 'damaged', simType: 'physical' },
        description: 'It is bent.',
      },
      replyToRequest: { requestId, text: 'Here it is.' },
      // Another document, since a new code would replace `busy.signCode`.
      requestSignCode: { documentId: busy.otherDocumentId },
      confirmSign: { documentId, code: busy.signCode },
      sendMessage: { companyId: company.id, authorId: busy.coordinatorId, text: 'Hello' },
      previewReport: report,
      submitReport: { ...report, keep: { name: 'Bill', monthly: false, preset: 'lastMonth' } },
      buildReport: { reportId },
      manageReport: { reportId, action: 'delete' },
      editSavedReport: {
        action: 'update',
        savedReportId: busy.savedReportId,
        name: 'Renamed',
        monthly: false,
      },
    }),
    ...calls(busy.manager, 'write', {
      settleBatch: { batchId, result: { state: 'failed', error: 'No capacity' } },
      setRequestStatus: { requestId, status: 'done', text: 'Done.' },
      issueDocument: {
        companyId: company.id,
        title: 'Act',
        signBy: today,
        file: busy.unissuedFile,
      },
    }),
  ];
}
