import type { ReactNode } from 'react';

import { layoutStyles } from '@/theme/layoutStyles';

import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The first row of a properties panel: what is selected, then its value or actions. */
export function PanelHeader({ title, subtitle, children }: { title: string; subtitle?: string; children?: ReactNode }) {
  return (
    <Row>
      <Column flex={1}>
        <Text role="heading" variant="subheading" numberOfLines={1} style={layoutStyles.userText}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="supportingText">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
