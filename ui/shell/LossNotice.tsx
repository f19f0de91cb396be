// Tells the user, once, that their stored data could not be read.
import type { ReactElement } from 'react';
import { useUntoldLoss } from '../../state/user/useUntoldLoss';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export function LossNotice(): ReactElement {
  const { untold, acknowledge } = useUntoldLoss();
  return (
    <Sheet visible={untold} title="Your saved data could not be read" closeLabel="OK" onClose={acknowledge}>
      <Card>
        <Text>
          The file with your favourites, flight categories and settings is damaged. It has been kept aside on
          this device, and Ceilo has started a new one.
        </Text>
        <Text variant="strong">
          Colours follow the standard categories until you set your own minimums again.
        </Text>
      </Card>
    </Sheet>
  );
}
