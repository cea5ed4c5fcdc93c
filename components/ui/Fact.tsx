import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCommonStrings } from '@/lib/i18n';
import { space, type TextVariant } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const COPIED_MS = 2000;

/** A name and its value, on one line where they fit. */
export function Fact({ name, value }: { name: string; value: ReactNode }): ReactNode {
  return (
    <Row spread wrap style={styles.fact}>
      <Text color="muted">{name}</Text>
      {typeof value === 'string' ? <Text variant="strong">{value}</Text> : value}
    </Row>
  );
}

interface CopyFactProps {
  name: string;
  value: string;
  /** What goes to the clipboard, where that differs from what is shown. */
  copy?: string;
  variant?: TextVariant;
}

export function CopyFact({
  name,
  value,
  copy = value,
  variant = 'strong',
}: CopyFactProps): ReactNode {
  const t = useCommonStrings();
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), COPIED_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <Row style={styles.copyable}>
      <Column grow>
        <Text variant="caption" color={copied ? 'success' : 'muted'} aria-live="polite">
          {copied ? t('copied') : name}
        </Text>
        <Text variant={variant} selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon={copied ? Check : Copy}
        color={copied ? 'success' : 'navy'}
        size={18}
        label={t('copy', { name })}
        onPress={() => void setStringAsync(copy).then(setCopied)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: space.md, columnGap: space.lg, rowGap: 2 },
  copyable: { paddingVertical: space.sm },
});
