import BadgePercent from 'lucide-react-native/icons/badge-percent';

import type { Glyph } from '@/components/ui';
import { EDITOR_ICONS } from '@/features/line-editors';
import type { OfferKind } from '@domain/offer';

export const KIND_ICONS: Record<OfferKind, Glyph> = {
  tariff: EDITOR_ICONS.tariff,
  discount: BadgePercent,
  bundle: EDITOR_ICONS.service,
};
