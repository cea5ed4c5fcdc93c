import Upload from 'lucide-react-native/icons/upload';
import { memo, type ReactNode } from 'react';

import { BarAction } from '@/components/shell';

import { useStrings } from '../locales';

// Memoized, because a link parses its href on each render, and Numbers renders on each search.
export const ImportAction = memo(function ImportAction(): ReactNode {
  const t = useStrings();
  return <BarAction icon={Upload} label={t('title')} href="/numbers/import" />;
});
