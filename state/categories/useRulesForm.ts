// The category editor's form: a draft over the saved rules, and everything that can be done to it.
import { isEqual } from 'es-toolkit';
import { useCallback, useState } from 'react';
import {
  type Draft,
  draftRules,
  type Field,
  fieldText,
  leaveField,
  openDraft,
  pickColors,
  raiseVfr,
  typeIn,
} from '../../core/category/editor/draft';
import { draftFaults, type Fault, shownFaults } from '../../core/category/editor/faults';
import { fieldUnits, type FieldUnits } from '../../core/category/editor/fieldUnits';
import type { Measure } from '../../core/category/limits';
import { type Palette, paletteOf, type Preset, withPalette } from '../../core/category/presets';
import { type CategoryRules, type FlightCategory, STANDARD_RULES } from '../../core/category/rules';
import type { SwatchColor } from '../../core/category/swatches';
import { useRules } from '../user/useRules';
import { useSettings } from '../user/useSettings';

export interface RulesForm {
  /** As typed so far, valid or not. */
  rules: CategoryRules;
  units: FieldUnits;
  /** Those to show now. */
  faults: Fault[];
  /** The topmost of all, shown yet or not. */
  blockingFault: Fault | null;
  unsaved: boolean;
  /** What last overwrote the form in one tap, until the next edit. */
  lastFill: { message: string; undo(): void } | null;
  textOf(field: Field): string;
  type(field: Field, text: string): void;
  leaveField(): void;
  pickColor(category: FlightCategory, color: SwatchColor): void;
  raiseVfr(measure: Measure): void;
  fillPreset(preset: Preset): void;
  fillPalette(palette: Palette): void;
  reset(): void;
}

interface FormState {
  draft: Draft;
  /** Fills in a row undo one by one, back to what was typed. */
  fill?: { message: string; before: FormState };
}

export function useRulesForm(): RulesForm {
  const saved = useRules();
  const settings = useSettings();
  const [{ draft, fill }, setState] = useState<FormState>({ draft: openDraft(saved) });

  const units = fieldUnits(settings);
  const rules = draftRules(draft, units);
  const blockingFault = draftFaults(draft, units)[0] ?? null;

  const edit = useCallback(
    (change: (current: Draft) => Draft) => setState((state) => ({ draft: change(state.draft) })),
    [],
  );
  // Stable, so that typing does not draw the 48 swatches again.
  const pickColor = useCallback<RulesForm['pickColor']>(
    (category, color) => edit((current) => pickColors(current, { [category]: color })),
    [edit],
  );
  const overwrite = (message: string, next: Draft): void =>
    setState({ draft: next, fill: { message, before: { draft: leaveField(draft), fill } } });

  return {
    rules,
    units,
    faults: shownFaults(draft, units),
    blockingFault,
    unsaved: blockingFault !== null || !isEqual(rules, saved),
    lastFill: fill ? { message: fill.message, undo: () => setState(fill.before) } : null,
    textOf: (field) => fieldText(draft, field, units),
    type: (field, text) => edit((current) => typeIn(current, field, text)),
    leaveField: () => setState((state) => ({ ...state, draft: leaveField(state.draft) })),
    pickColor,
    raiseVfr: (measure) => edit((current) => raiseVfr(current, measure, units)),
    fillPreset: (preset) =>
      overwrite(`${preset.name} limits filled in`, openDraft(withPalette(preset.rules, paletteOf(rules)))),
    fillPalette: (palette) => overwrite('Colours filled in', pickColors(draft, palette)),
    reset: () => overwrite('Defaults filled in', openDraft(STANDARD_RULES)),
  };
}
