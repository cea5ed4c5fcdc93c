import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchScreen } from '@/features/bulk';

export default function BatchRoute(): ReactNode {
  return <BatchScreen batchId={useLocalSearchParams<{ id: string }>().id} />;
}
