import { createResource, type Loadable, useResource } from '@/lib/data';
import type { LineEsim } from '@domain/esim';

import { fetchLineEsim } from './api';

// No offline copy: an activation code is never stored on the device.
const ofLine = createResource({ topics: ['lines'], fetch: fetchLineEsim });

export const useLineEsim = (lineId: string): Loadable<LineEsim> => useResource(ofLine(lineId));
