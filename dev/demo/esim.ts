import { DEMO_COMPANIES } from './cast';
import type { DemoPart } from './part';
import { operator } from '../backend/operator';
import { EID } from '../fixtures/esim';

const CODE_LIFE_MS = 24 * 3_600_000;
const SCANNED_AFTER_MS = 2 * 60_000;

async function installCodesOlderThan(ageMs: number): Promise<void> {
  for (const { ref } of Object.values(DEMO_COMPANIES)) {
    const { rows } = await operator('listEsims', { companyRef: ref, state: 'ready' });
    for (const { id, position, expiresAt } of rows) {
      if (expiresAt && Date.now() - (Date.parse(expiresAt) - CODE_LIFE_MS) >= ageMs) {
        const iccid = `8938098${String(position).padStart(13, '0')}`;
        await operator('reportEsimInstalled', { id, iccid });
      }
    }
  }
}

/** One line that has moved to an eSIM, and holders who scan each new code after two minutes. */
export const esimDemo: DemoPart = {
  async load({ as, settle }) {
    const api = await as(DEMO_COMPANIES.large.coordinator);
    const line = (await api.sync()).lines.find(
      ({ status, simType, label }) => status === 'active' && simType === 'physical' && label,
    );
    await api.write('createEsim', { lineId: line?.id, eid: EID });
    await settle();
    await installCodesOlderThan(0);
  },
  simulate: () => installCodesOlderThan(SCANNED_AFTER_MS),
};
