import Banknote from 'lucide-react-native/icons/banknote';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import List from 'lucide-react-native/icons/list';
import Moon from 'lucide-react-native/icons/moon';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Glyph } from '@/components/ui';
import type { Report, ReportType } from '@domain/report';

export const TYPE_ICONS: Record<ReportType, Glyph> = {
  balances: Wallet,
  register: List,
  itemisedBill: ReceiptText,
  payments: Banknote,
  costAllocation: ChartPie,
  unusedNumbers: Moon,
  changeLog: RotateCcwClock,
};

/** The backend keeps a cancelled report as a failed one. */
export const isCancelled = ({ error }: Report): boolean => error === 'report_cancelled';

export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join('\u00A0· ');
