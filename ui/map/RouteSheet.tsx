// Takes a route's codes. What was typed stays while the sheet is closed.
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Route } from '../../core/route/planRoute';
import { MAX_CODES } from '../../core/route/readCodes';
import { usePlanRoute } from '../../state/map/usePlanRoute';
import { space } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface RouteSheetProps {
  visible: boolean;
  hasRoute: boolean;
  onRoute(route: Route | null): void;
  onClose(): void;
}

export function RouteSheet({ visible, hasRoute, onRoute, onClose }: RouteSheetProps): ReactElement {
  const plan = usePlanRoute();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function type(typed: string): void {
    setText(typed);
    setProblem(null);
  }

  async function submit(): Promise<void> {
    const result = await plan(text);
    if (!('problem' in result)) return onRoute(result);
    setProblem(result.problem);
    AccessibilityInfo.announceForAccessibility(result.problem);
  }

  function clear(): void {
    type('');
    onRoute(null);
  }

  return (
    <Sheet visible={visible} title="Route" closeLabel="Cancel" onClose={onClose}>
      <View style={styles.field}>
        <TextField
          label="Airport codes"
          testID="route-field"
          icon={PathIcon}
          placeholder="KPAO KTRK"
          value={text}
          invalid={problem !== null}
          autoFocus
          autoCapitalize="characters"
          returnKeyType="go"
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={submit}
        />
        <Text
          variant="secondary"
          tone={problem === null ? 'muted' : 'danger'}
          aria-live="polite"
          style={styles.hint}
        >
          {problem ?? `2 to ${MAX_CODES} airport codes in flying order, ICAO or IATA.`}
        </Text>
      </View>
      <Button kind="primary" label="Show the route" onPress={submit} />
      {hasRoute && <Button label="Clear the route" onPress={clear} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm }, hint: { paddingHorizontal: space.sm } });
