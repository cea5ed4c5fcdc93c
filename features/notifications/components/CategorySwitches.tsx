import { type ReactNode, useState } from 'react';

import { SwitchRow } from '@/components/form';
import { Loaded, OfflineNotice, TaskStatus } from '@/components/status';
import { ListCard, Section, Text } from '@/components/ui';
import { useOnline, useWrite } from '@/lib/data';
import { type NotificationCategory, notificationCategorySchema } from '@domain/notification';

import { switchCategory } from '../api';
import { CATEGORY_ICONS } from '../icons';
import { useStrings } from '../locales';
import { useMutedCategories } from '../store';

interface CategorySwitchProps {
  category: NotificationCategory;
  on: boolean;
}

function CategorySwitch({ category, on }: CategorySwitchProps): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const [wanted, setWanted] = useState(on);
  const saving = useWrite((turnOn: boolean) => {
    setWanted(turnOn);
    return switchCategory(category, turnOn);
  });
  return (
    <>
      <SwitchRow
        icon={CATEGORY_ICONS[category]}
        title={t(`categories.${category}`)}
        checked={saving.busy ? wanted : on}
        disabled={!online}
        onChange={saving.run}
      />
      {online && <TaskStatus task={saving} />}
    </>
  );
}

export function CategorySwitches(): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('title')}>
      <Text color="muted">{t('switchesLead')}</Text>
      <Loaded from={useMutedCategories()}>
        {(muted) => (
          <>
            <OfflineNotice />
            <ListCard>
              {notificationCategorySchema.options.map((category) => (
                <CategorySwitch key={category} category={category} on={!muted.includes(category)} />
              ))}
            </ListCard>
          </>
        )}
      </Loaded>
    </Section>
  );
}
