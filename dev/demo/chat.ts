import type { Coordinator } from '@domain/profile';

import { DEMO_COLLEAGUE, DEMO_COMPANIES, DEMO_STAFF } from './cast';
import type { DemoPart } from './part';
import { say } from '../fixtures/chat';

const { coordinator: oksana } = DEMO_COMPANIES.large;
const { coordinator: mariana } = DEMO_COMPANIES.small;
const { manager, support } = DEMO_STAFF;

type Script = [speaker: { email: string }, text: string][];

const ROAMING: Script = [
  [
    oksana,
    'Good morning. Six of our drivers leave for Poland on Monday. Can roaming be ready by then?',
  ],
  [
    support,
    'Good morning, Oksana. Yes: select them in Numbers, open Services and turn on the Europe bundle. It starts as soon as we confirm it.',
  ],
  [oksana, 'Done, thank you.'],
  [
    DEMO_COLLEAGUE,
    'One of them says that his phone found no network at the border last time. Is there anything to check before he leaves?',
  ],
  [
    support,
    'Make sure that roaming is allowed under Blocking on his number. After the border, he should restart the phone and leave network selection on automatic.',
  ],
  [
    manager,
    'If these trips become regular, send me the list of drivers in a request and I will prepare a price for the whole fleet.',
  ],
];

const UNANSWERED: Script = [
  [mariana, 'Добрий день! Ми оплатили рахунок переказом. Коли кошти зʼявляться на балансі?'],
  [
    support,
    'Добрий день, пані Марʼяно! Щойно банк передасть платіж, ви побачите його в розділі «Рахунки». Зазвичай це один робочий день.',
  ],
  [
    mariana,
    'Дякую! І ще одне: відкриваємо другу кавʼярню. Який тариф порадите для платіжного термінала?',
  ],
];

/** One conversation that ends in unread replies, and one that waits for support. */
export const chatDemo: DemoPart = {
  async load({ as }) {
    for (const [owner, script] of [
      [oksana, ROAMING],
      [mariana, UNANSWERED],
    ] as const) {
      const coordinator = await as(owner);
      const { company } = await coordinator.rpc<Coordinator>('my_profile');
      for (const [speaker, text] of script) {
        const { position } = await say(await as(speaker), company, text);
        if (speaker === owner) await coordinator.rpc('mark_chat_read', { p_position: position });
      }
    }
  },
};
