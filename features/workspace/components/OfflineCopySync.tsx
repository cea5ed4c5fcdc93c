import type { ReactNode } from 'react';

import { useSession } from '@/context/session';
import { useAccounts } from '@/features/accounts';
import { useCatalogue } from '@/features/catalogue';
import { useLines } from '@/features/lines';

function CompanyDataSync(): ReactNode {
  useLines();
  useAccounts();
  useCatalogue();
  return null;
}

/** Keeps a coordinator's offline copy current, whichever screen is open. */
export function OfflineCopySync(): ReactNode {
  const session = useSession();
  if (session.status !== 'signedIn' || session.profile.role !== 'coordinator') return null;
  return <CompanyDataSync key={session.profile.id} />;
}
