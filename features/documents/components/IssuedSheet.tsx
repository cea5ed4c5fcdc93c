import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { ConfirmActions } from '@/components/status';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawing = useWrite(withdrawDocument, () => {
    showToast(t('withdraw.done'));
    onClose();
  });

  if (isConfirming) {
    return (
      <Sheet
        title={t('withdraw.question')}
        subtitle={title}
        onClose={() => setIsConfirming(false)}
        footer={
          <ConfirmActions
            destructive
            task={withdrawing}
            confirmLabel={t('withdraw.action')}
            onConfirm={() => withdrawing.run(id)}
            onCancel={() => setIsConfirming(false)}
          />
        }
      >
        <Text color="muted">{t('withdraw.effect', { company: companyName })}</Text>
      </Sheet>
    );
  }

  const withdraw = (state === 'pending' || state === 'expired') && (
    <Button
      variant="outline"
      icon={Undo2}
      label={t('withdraw.action')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Sheet title={title} subtitle={companyName} footer={withdraw} onClose={onClose}>
      <DocumentFacts document={document} />
    </Sheet>
  );
}
