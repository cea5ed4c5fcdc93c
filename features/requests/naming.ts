import Building from 'lucide-react-native/icons/building';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Glyph } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import {
  REQUEST_TYPE_NAMES,
  type RequestSubject,
  type RequestSummary,
  type RequestType,
} from '@domain/request';
import type { FieldName } from '@domain/request-fields';

import { useStrings } from './locales';

export const TYPE_ICONS: Record<RequestType, Glyph> = {
  ownerChange: UserRoundPen,
  accountAction: Wallet,
  companyData: Building,
  other: MessageSquareText,
};

export function useRequestTitle({ type, kind, topic }: RequestSummary): string {
  const t = useStrings();
  const format = useFormat();
  return topic ?? (kind ? t(`kinds.${kind}`) : format.pick(REQUEST_TYPE_NAMES[type]));
}

export function useFieldLabel({ kind }: RequestSubject): (name: FieldName) => string {
  const t = useStrings();
  return (name) =>
    t(`fields.${name === 'accountId' && kind === 'moveLine' ? 'targetAccount' : name}`);
}
