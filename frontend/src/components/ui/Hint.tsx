import { layoutStyles } from '@/theme/layoutStyles';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

/** One line in a panel on what to do next. */
export function Hint({ message, icon = 'mdi:gesture-tap' }: { message: string; icon?: IconName }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} size={40} />
      <Text variant="detail" color="supportingText" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}
