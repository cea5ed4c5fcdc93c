import { formatAccountNumber } from './account.ts';
import { type CatalogueNames, isBlockId, nameIn } from './catalogue.ts';
import type { OperationState, SuspendReason } from './change.ts';
import { formatEid } from './esim.ts';
import {
  type ForwardingCondition,
  forwardingConditionSchema,
  type ForwardingRule,
} from './forwarding.ts';
import type { Bilingual, Language } from './language.ts';
import type { ChangeKind, LineFacts } from './line-facts.ts';
import { SIM_TYPE_NAMES, STATUS_NAMES } from './line.ts';
import { formatMoney } from './money.ts';
import { formatPhone } from './phone.ts';

// History, the back office, report files and mail all word a change from here.

export const CHANGE_NAMES: Record<ChangeKind, Bilingual> = {
  tariff: { en: 'Tariff change', uk: 'Зміна тарифу' },
  service: { en: 'Services change', uk: 'Зміна послуг' },
  block: { en: 'Blocking change', uk: 'Зміна заборон' },
  forwarding: { en: 'Forwarding change', uk: 'Зміна переадресації' },
  suspend: { en: 'Suspension', uk: 'Призупинення' },
  resume: { en: 'Reactivation', uk: 'Відновлення' },
  golden: { en: 'Golden number', uk: 'Золотий номер' },
  esim: { en: 'eSIM order', uk: 'Замовлення eSIM' },
  offer: { en: 'Offer activation', uk: 'Підключення пропозиції' },
  notes: { en: 'Details edit', uk: 'Зміна даних номера' },
  import: { en: 'Import', uk: 'Імпорт' },
  feed: { en: 'Change by the operator', uk: 'Зміна оператором' },
};

export const OPERATION_STATE_NAMES: Record<OperationState, Bilingual> = {
  pending: STATUS_NAMES.pending,
  done: { en: 'Done', uk: 'Виконано' },
  failed: { en: 'Failed', uk: 'Не виконано' },
};

/** History and reports also hold lines that have been closed. */
export const HELD_STATUS_NAMES = { ...STATUS_NAMES, closed: { en: 'Closed', uk: 'Закритий' } };

export const CONDITION_NAMES: Record<ForwardingCondition, Bilingual> = {
  always: { en: 'Always', uk: 'Завжди' },
  busy: { en: 'When busy', uk: 'Якщо зайнято' },
  noAnswer: { en: 'When no answer', uk: 'Якщо немає відповіді' },
  unreachable: { en: 'When unreachable', uk: 'Якщо поза зоною' },
};

export const SUSPEND_REASON_NAMES: Record<SuspendReason, Bilingual> = {
  unused: { en: 'Not in use', uk: 'Не використовується' },
  leave: { en: 'On leave', uk: 'Відпустка' },
  leftCompany: { en: 'Left the company', uk: 'Звільнення' },
  lostOrStolen: { en: 'Lost or stolen', uk: 'Втрата або крадіжка' },
};

type PlainFacts = Required<Omit<LineFacts, 'services' | 'forwarding'>>;
type PlainFact = keyof PlainFacts;

export const FACT_NAMES: Record<PlainFact, Bilingual> = {
  offer: { en: 'Offer', uk: 'Пропозиція' },
  tariffId: { en: 'Tariff', uk: 'Тариф' },
  status: { en: 'Status', uk: 'Статус' },
  reason: { en: 'Reason', uk: 'Причина' },
  blockedReason: { en: 'Reason for blocking', uk: 'Причина блокування' },
  msisdn: { en: 'Number', uk: 'Номер' },
  accountNumber: { en: 'Account', uk: 'Рахунок' },
  simType: { en: 'SIM type', uk: 'Тип SIM' },
  iccid: { en: 'ICCID', uk: 'ICCID' },
  eid: { en: 'EID', uk: 'EID' },
  label: { en: 'Label', uk: 'Абонент' },
  costCentre: { en: 'Cost centre', uk: 'Центр витрат' },
  monthlyLimit: { en: 'Limit', uk: 'Ліміт' },
};

const WORDS = {
  none: { en: 'None', uk: 'Немає' },
  on: { en: 'On', uk: 'Увімкнено' },
  off: { en: 'Off', uk: 'Вимкнено' },
  blocked: { en: 'Blocked', uk: 'Заборонено' },
  allowed: { en: 'Allowed', uk: 'Дозволено' },
  seconds: { en: 's', uk: 'с' },
} satisfies Record<string, Bilingual>;

export interface WordedFact {
  name: string;
  /** Null where the fact has no earlier value, as a reason has none. */
  before: string | null;
  after: string;
}

export function formatForwardingRule(rule: ForwardingRule, language: Language): string {
  const delay = rule.delaySec ? `, ${rule.delaySec} ${WORDS.seconds[language]}` : '';
  return formatPhone(rule.target) + delay;
}

export function wordChange(
  { before, after }: { before: LineFacts; after: LineFacts },
  catalogue: CatalogueNames,
  language: Language,
): WordedFact[] {
  const formats: { [Fact in PlainFact]?: (value: NonNullable<PlainFacts[Fact]>) => string } = {
    offer: (offer) => offer.title[language],
    tariffId: (id) => nameIn(catalogue.tariffs, id, language),
    status: (status) => HELD_STATUS_NAMES[status][language],
    reason: (reason) => SUSPEND_REASON_NAMES[reason][language],
    msisdn: formatPhone,
    eid: formatEid,
    accountNumber: formatAccountNumber,
    simType: (simType) => SIM_TYPE_NAMES[simType][language],
    monthlyLimit: (limit) => formatMoney(limit, language),
  };

  function wordFact<Fact extends PlainFact>(facts: Partial<PlainFacts>, fact: Fact): string | null {
    const value: PlainFacts[Fact] | undefined = facts[fact];
    if (value === undefined) return null;
    return value === null ? WORDS.none[language] : (formats[fact] ?? String)(value);
  }

  function wordToggle(id: string, on: boolean): string {
    const [whenOn, whenOff] = isBlockId(id)
      ? [WORDS.blocked, WORDS.allowed]
      : [WORDS.on, WORDS.off];
    return (on ? whenOn : whenOff)[language];
  }

  const wordRule = (rule: ForwardingRule | null | undefined): string =>
    rule ? formatForwardingRule(rule, language) : WORDS.off[language];

  return [
    ...(Object.keys(FACT_NAMES) as PlainFact[]).flatMap((fact) => {
      const value = wordFact(after, fact);
      if (value === null) return [];
      return { name: FACT_NAMES[fact][language], before: wordFact(before, fact), after: value };
    }),
    ...Object.entries(after.services ?? {}).map(([id, on]) => ({
      name: nameIn(catalogue.services, id, language),
      before: wordToggle(id, !on),
      after: wordToggle(id, on),
    })),
    ...forwardingConditionSchema.options
      .filter((condition) => after.forwarding?.[condition] !== undefined)
      .map((condition) => ({
        name: CONDITION_NAMES[condition][language],
        before: before.forwarding ? wordRule(before.forwarding[condition]) : null,
        after: wordRule(after.forwarding?.[condition]),
      })),
  ];
}
