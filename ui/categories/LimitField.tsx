// One limit's field, under a label that says how it is compared and over the band that results.
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type KeyboardTypeOptions, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Field } from '../../core/category/editor/draft';
import type { FieldUnit } from '../../core/category/editor/fieldUnits';
import { RELATIONS } from '../../core/category/rules';
import type { RulesForm } from '../../state/categories/useRulesForm';
import { font, space } from '../../theme';
import { Text } from '../Text';
import { TextField } from '../TextField';
import type { Reveal } from './useReveal';

/** Miles are typed as 1 1/2, and no number pad has a space or a slash. Android's password keyboard has a row of digits. */
const KEYPADS: Record<FieldUnit['symbol'], KeyboardTypeOptions> = {
  ft: 'number-pad',
  m: 'number-pad',
  km: 'decimal-pad',
  SM: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password', default: 'default' }),
};
/** Two fields share a line for as long as each has this much, at the usual text size. */
const MIN_WIDTH_PT = 112;

interface LimitFieldProps {
  form: RulesForm;
  field: Field;
  band: string;
  invalid: boolean;
  reveal: Reveal;
}

export function LimitField({ form, field, band, invalid, reveal }: LimitFieldProps): ReactElement {
  const { category, measure } = field;
  const unit = form.units[measure];
  const comparison = `${measure} ${RELATIONS[category]}`;
  const id = `${measure}-${category}`;
  return (
    <View
      ref={reveal.partRef(id)}
      collapsable={false}
      style={[styles.field, { flexBasis: MIN_WIDTH_PT * useWindowDimensions().fontScale }]}
    >
      <Text variant="label" aria-hidden>
        {upperFirst(comparison)}
      </Text>
      <TextField
        testID={id}
        label={`${category} ${comparison}, in ${unit.name}`}
        value={form.textOf(field)}
        onChangeText={(text) => form.type(field, text)}
        onFocus={() => reveal.show(id)}
        onBlur={() => {
          reveal.release(id);
          form.leaveField();
        }}
        invalid={invalid}
        keyboardType={KEYPADS[unit.symbol]}
        returnKeyType="done"
        autoCapitalize="none"
        selectTextOnFocus
        style={styles.figure}
        after={
          <Text variant="control" tone="muted" aria-hidden>
            {unit.symbol}
          </Text>
        }
      />
      <Text variant="small">{invalid ? '–' : band}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  figure: { fontFamily: font.bold, fontVariant: ['tabular-nums'] },
});
