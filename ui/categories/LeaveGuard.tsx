// Asks before unsaved changes are lost to the back button, iOS's swipe or Android's back.
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface LeaveGuardProps {
  unsaved: boolean;
  /** True from the moment of saving, which is a render sooner than `unsaved` turns false. */
  isSaved(): boolean;
  onSave(): void;
}

export function LeaveGuard({ unsaved, isSaved, onSave }: LeaveGuardProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const close = (): void => setLeaving(null);
  usePreventRemove(unsaved, ({ data }) => {
    if (isSaved()) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setLeaving(data.action);
  });
  return (
    <Sheet visible={leaving !== null} title="Unsaved changes" closeLabel="Keep editing" onClose={close}>
      <Text style={styles.message}>The app goes on using your old categories unless you save.</Text>
      <Button
        kind="primary"
        label="Save and leave"
        onPress={() => {
          close();
          onSave();
        }}
      />
      <Button
        kind="danger"
        label="Discard changes"
        onPress={() => {
          close();
          if (leaving) navigation.dispatch(leaving);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: space.sm } });
