import type { ReactNode } from 'react';

import { Column, Row, type StackProps } from './Stack';
import { Text } from './Text';

interface SectionProps extends StackProps {
  title: string;
  action?: ReactNode;
}

export function Section({ title, action, children, ...props }: SectionProps): ReactNode {
  return (
    <Column gap="md" {...props}>
      <Row spread>
        <Text variant="heading" color="accent" level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
