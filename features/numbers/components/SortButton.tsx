import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RadioRow } from '@/components/form';
import { Button, ChipChoice, Column, Divided, IconButton, Sheet } from '@/components/ui';
import { useCommonStrings } from '@/lib/i18n';
import { colors, sizes } from '@/lib/theme';

import { useStrings } from '../locales';
import { type Sort, SORT_KEYS, sortBy } from '../view';

interface SortButtonProps {
  sort: Sort;
  onChange: (sort: Sort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon={ListFilter}
        label={t('sort.title')}
        color="onNavy"
        feedback="fade"
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {open && (
        <Sheet
          title={t('sort.title')}
          onClose={close}
          footer={<Button label={common('done')} onPress={close} />}
        >
          <ChipChoice
            label={t('sort.order')}
            options={[
              { value: false, label: t('sort.ascending') },
              { value: true, label: t('sort.descending') },
            ]}
            value={sort.descending}
            onChange={(descending) => onChange({ ...sort, descending })}
          />
          <Column role="radiogroup" aria-label={t('sort.title')}>
            <Divided>
              {SORT_KEYS.map((key) => (
                <RadioRow
                  key={key}
                  title={t(`columns.${key}`)}
                  checked={key === sort.key}
                  onChange={() => onChange(sortBy(key))}
                />
              ))}
            </Divided>
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.control, height: sizes.control, backgroundColor: colors.accent },
});
