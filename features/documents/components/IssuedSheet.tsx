import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/status';
import { Button, Sheet, Text } from '@/components/ui';
import { useWrite } from '@/lib/data';
import { showToast } from '@/lib/toast';
import type { DocumentSummary } from '@domain/document';

import { withdrawDocument } from '../api';
import { useStrings } from '../locales';
import { DocumentFacts } from './DocumentFacts';

interface IssuedSheetProps {
  document: DocumentSummary;
  onClose: () => void;
}

/** A document as its manager sees it, who can take it back until it is signed. */
export function IssuedSheet({ document, onClose }: IssuedSheetProps): ReactNode {
  const t = useStrings();
  const { id, title, companyName, state } = document;
  const [asking, setAsking] = useState(false);
  const withdrawing = useWrite(withdrawDocument, () => {
    showToast(t('withdraw.done'));
    onClose();
  });

  if (asking) {
    return (
      <ConfirmSheet
        destructive
        title={t('withdraw.question')}
        subtitle={title}
        confirmLabel={t('withdraw.action')}
        task={withdrawing}
        onConfirm={() => withdrawing.run(id)}
        onClose={() => setAsking(false)}
      >
        <Text>{t('withdraw.effect', { company: companyName })}</Text>
      </ConfirmSheet>
    );
  }

  const withdraw = (state === 'pending' || state === 'expired') && (
    <Button
      variant="outline"
      icon={Undo2}
      label={t('withdraw.action')}
      onPress={() => setAsking(true)}
    />
  );
  return (
    <Sheet title={title} subtitle={companyName} footer={withdraw} onClose={onClose}>
      <DocumentFacts document={document} />
    </Sheet>
  );
}
