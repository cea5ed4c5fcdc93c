import type { Coordinator } from '@domain/profile';

import { DEMO_STAFF } from './cast';
import { DEMO_PAPERS, wholePaper } from './papers';
import type { DemoPart } from './part';
import { issueDocument, mailSignCode } from '../fixtures/files';
import { paperPdf } from '../sample/paper';

export const documentsDemo: DemoPart = {
  async load({ as }) {
    const manager = await as(DEMO_STAFF.manager);
    for (const paper of DEMO_PAPERS) {
      const signer = await as(paper.company.coordinator);
      const { company, email } = await signer.rpc<Coordinator>('my_profile');
      const documentId = await issueDocument(manager, company.id, {
        title: paper.title,
        name: `${paper.title}.pdf`,
        bytes: paperPdf(wholePaper(paper)),
        days: paper.daysToSign,
      });
      if (paper.signed) {
        const code = await mailSignCode(signer, email, documentId);
        await signer.write('confirmSign', { documentId, code });
      }
    }
  },
};
