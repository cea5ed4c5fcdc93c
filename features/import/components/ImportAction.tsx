import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { BarAction } from '@/components/shell';

import { useStrings } from '../locales';

export function ImportAction(): ReactNode {
  const t = useStrings();
  return <BarAction icon={Upload} label={t('title')} href="/numbers/import" />;
}
