// The menu behind a tap on a card's handle, for those who cannot drag or swipe.
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { RowsCard } from '../Card';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ArrangeAction } from './useArranging';

const ICONS = { up: ArrowUpIcon, down: ArrowDownIcon, remove: TrashIcon };

interface ArrangeSheetProps {
  icao: string;
  actions: ArrangeAction[];
  onClose(): void;
}

export function ArrangeSheet({ icao, actions, onClose }: ArrangeSheetProps): ReactElement {
  return (
    <Sheet visible title={icao} onClose={onClose}>
      <RowsCard>
        {actions.map(({ name, label, perform }) => (
          <Touchable
            key={name}
            feedback="tint"
            onPress={() => {
              onClose();
              perform();
            }}
          >
            <Row icon={ICONS[name]} label={label} />
          </Touchable>
        ))}
      </RowsCard>
      <Text variant="small" style={{ textAlign: 'center' }}>
        You can also hold a card to drag it, or swipe it away.
      </Text>
    </Sheet>
  );
}
