import type { Account } from '@domain/account';
import type { Upload } from '@domain/attachment';
import { kyivDay } from '@domain/kyiv-time';
import { shiftDays } from '@domain/period';
import type { Coordinator } from '@domain/profile';
import type { NewRequest, RequestStatus } from '@domain/request';

import { DEMO_COLLEAGUE, DEMO_COMPANIES, DEMO_STAFF } from './cast';
import { TRANSFER_ACT, wholePaper } from './papers';
import type { DemoPart } from './part';
import type { Api } from '../backend/api';
import { uploadAs } from '../fixtures/files';
import { paperPdf } from '../sample/paper';

/** A status is the manager's turn, and 'reply' that of whoever filed the request. */
type Turn = [step: RequestStatus | 'reply', text: string, file?: Upload];

export const requestsDemo: DemoPart = {
  async load({ as }) {
    const manager = await as(DEMO_STAFF.manager);
    const coordinator = await as(DEMO_COMPANIES.large.coordinator);
    const colleague = await as(DEMO_COLLEAGUE);
    const { company } = await coordinator.rpc<Coordinator>('my_profile');
    const [, fleet, couriers] = await coordinator.rpc<Account[]>('list_accounts');
    const { lines } = await coordinator.sync();
    const leaver = lines.find((line) => line.label?.startsWith('Yulia '));
    const damaged = lines.find(
      (line) => line.label && line.simType === 'physical' && line !== leaver,
    );
    if (!leaver?.label || !damaged)
      throw new Error('The demo company lacks the lines to ask about');

    async function play(
      author: Api,
      request: Partial<NewRequest>,
      turns: Turn[] = [],
      seen = true,
    ): Promise<void> {
      const { id: requestId } = await author.write<{ id: string }>('fileRequest', request);
      for (const [status, text, file] of turns) {
        const entry = { requestId, text, attachments: file ? [file] : [] };
        if (status === 'reply') await author.write('replyToRequest', entry);
        else await manager.write('setRequestStatus', { ...entry, status });
      }
      if (!seen) return;
      const everything = { p_request_id: requestId, p_entry_id: Number.MAX_SAFE_INTEGER };
      for (const reader of [coordinator, colleague])
        await reader.rpc('mark_request_read', everything);
    }

    await play(
      colleague,
      {
        type: 'accountAction',
        kind: 'dispute',
        fields: {
          accountId: fleet?.id,
          amount: 184_250,
          chargedOn: shiftDays(kyivDay(Date.now()), -9),
        },
        description:
          'Roaming data was charged to a driver who says that he never left the country that day.',
      },
      [
        [
          'rejected',
          'The phone registered on a Polish network near the Yahodyn crossing, so the charge stands. Blocking roaming on drivers’ numbers prevents this.',
        ],
      ],
    );
    await play(
      coordinator,
      {
        type: 'accountAction',
        kind: 'replaceSim',
        fields: { lineIds: [damaged.id], simReason: 'damaged', simType: 'physical' },
        description: 'The phone no longer reads the SIM. Please send a new one to the head office.',
      },
      [
        ['inProgress', ''],
        ['done', 'The courier has left the new SIM at your reception. The number is the same.'],
      ],
    );
    await play(
      coordinator,
      {
        type: 'accountAction',
        kind: 'newLine',
        fields: { accountId: couriers?.id, tariffId: 'start', quantity: 12, simType: 'physical' },
        description: 'Twelve couriers join us on the 1st. We need their numbers a few days before.',
      },
      [
        ['needsInfo', 'Where should we deliver the SIMs, and who will receive them?'],
        [
          'reply',
          'To the depot at 41 Slobozhanskyi Ave, for Taras Bondar, on any weekday before 17:00.',
        ],
      ],
    );
    await play(colleague, {
      type: 'companyData',
      fields: { companyDetail: 'signatory', newValue: 'Iryna Melnyk, Chief Financial Officer' },
      description: 'She signs contracts and acts from next month. The order will follow by post.',
    });

    const act = await uploadAs(manager, company.id, {
      name: `${TRANSFER_ACT.title}.pdf`,
      bytes: paperPdf(wholePaper(TRANSFER_ACT)),
    });
    await play(
      coordinator,
      {
        type: 'ownerChange',
        fields: {
          lineIds: [leaver.id],
          newOwner: leaver.label,
          newOwnerCode: '3124508716',
          contactPhone: '+380504412870',
        },
        description:
          'Yulia leaves at the end of the month and would like to keep the number that she uses.',
      },
      [
        ['inProgress', ''],
        [
          'needsInfo',
          'We need her written consent. Please have her sign this act, and attach a scan.',
          act,
        ],
      ],
      false,
    );
    await play(
      await as(DEMO_COMPANIES.small.coordinator),
      {
        type: 'other',
        fields: { topic: 'Збільшення кредитного ліміту' },
        description:
          'Відкриваємо другу кавʼярню, тож витрати зростуть. Просимо підняти ліміт до 3 000 грн.',
      },
      [
        [
          'inProgress',
          'Ліміт погоджено. Підпишіть, будь ласка, додаток № 1 у розділі «Документи».',
        ],
      ],
      false,
    );
  },
};
