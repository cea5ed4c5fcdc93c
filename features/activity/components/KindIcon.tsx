import BadgePercent from 'lucide-react-native/icons/badge-percent';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { type Glyph, Icon } from '@/components/ui';
import { EDITOR_ICONS } from '@/features/line-editors';

import type { EntryKind } from '../api';

const ICONS: Record<EntryKind, Glyph> = {
  ...EDITOR_ICONS,
  golden: Sparkles,
  esim: QrCode,
  offer: BadgePercent,
  notes: Pencil,
  import: FileUp,
  feed: RadioTower,
  threshold: Wallet,
};

export function KindIcon({ kind }: { kind: EntryKind }): ReactNode {
  return <Icon glyph={ICONS[kind]} />;
}
