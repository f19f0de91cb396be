// What fills the form in one tap: presets above the rows, and under them the colour-blind palette and the defaults.
import { isEqual } from 'es-toolkit';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR_BLIND_PALETTE, paletteOf, presetOf, PRESETS } from '../../core/category/presets';
import { STANDARD_RULES } from '../../core/category/rules';
import type { RulesForm } from '../../state/categories/useRulesForm';
import { space } from '../../theme';
import { Button } from '../Button';
import { RowsCard } from '../Card';
import { Pills } from '../Pills';
import { SwitchRow } from '../Row';
import { Footnote } from '../Section';

const PRESET_OPTIONS = PRESETS.map((preset) => ({ value: preset, label: preset.name }));

export function Presets({ form }: { form: RulesForm }): ReactElement {
  return (
    <View style={styles.presets}>
      <Pills
        label="Presets"
        options={PRESET_OPTIONS}
        value={form.blockingFault ? null : presetOf(form.rules)}
        onChange={form.fillPreset}
      />
      <Footnote>Starting points, never advice on what is legal.</Footnote>
    </View>
  );
}

export function PaletteAndReset({ form }: { form: RulesForm }): ReactElement {
  return (
    <>
      <RowsCard>
        <SwitchRow
          icon={EyeIcon}
          label="Colour-blind palette"
          hint="Four colours that stay apart in red–green and blue–yellow colour blindness"
          on={isEqual(paletteOf(form.rules), COLOR_BLIND_PALETTE)}
          onChange={(on) => form.fillPalette(on ? COLOR_BLIND_PALETTE : paletteOf(STANDARD_RULES))}
        />
      </RowsCard>
      <Button icon={ArrowCounterClockwiseIcon} label="Reset to defaults" onPress={form.reset} />
    </>
  );
}

const styles = StyleSheet.create({ presets: { gap: space.sm } });
