// The bar under the form: where it stands, Undo after a fill, and Save, which can always be tapped.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RulesForm } from '../../state/categories/useRulesForm';
import { space, themedStyles } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { usePageMargins, useTabBarEdges } from '../usePageMargins';

/** The least width of the status and of Save. With large text the status takes a line of its own. */
const SLOT_PT = 96;

function status({ faults: [fault], lastFill, unsaved }: RulesForm): string {
  if (fault) return `Check the ${fault.category} row`;
  return lastFill?.message ?? (unsaved ? 'Not saved yet' : 'No changes');
}

export function SaveBar({ form, onSave }: { form: RulesForm; onSave(): void }): ReactElement {
  const styles = useStyles();
  const { paddingHorizontal } = usePageMargins();
  return (
    <View style={[styles.bar, { paddingHorizontal, paddingBottom: useTabBarEdges().lower }]}>
      <Text
        variant="control"
        tone={form.faults.length > 0 ? 'danger' : 'muted'}
        maxFontSizeMultiplier={1.3}
        style={styles.status}
      >
        {status(form)}
      </Text>
      <View style={styles.actions}>
        {form.lastFill && <Button kind="link" label="Undo" onPress={form.lastFill.undo} />}
        <Button kind="primary" label="Save" testID="save-rules" onPress={onSave} style={styles.save} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  status: { flexGrow: 1, flexBasis: SLOT_PT, paddingLeft: space.xs },
  actions: { flexDirection: 'row', gap: space.sm },
  save: { minWidth: SLOT_PT },
}));
