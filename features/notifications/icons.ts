import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Signature from 'lucide-react-native/icons/signature';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { Glyph } from '@/components/ui';
import type { NotificationCategory } from '@domain/notification';

export const CATEGORY_ICONS: Record<NotificationCategory, Glyph> = {
  changes: Smartphone,
  limits: Gauge,
  reports: FileChartColumn,
  requests: ClipboardList,
  documents: Signature,
  chat: MessageCircle,
};
