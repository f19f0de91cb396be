// One category's row of the editor: its two limits, its colour, and whatever is wrong with them.
import { findKey, upperFirst } from 'es-toolkit';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBand } from '../../core/category/bands';
import { MEASURES } from '../../core/category/limits';
import type { FlightCategory } from '../../core/category/rules';
import { SWATCHES } from '../../core/category/swatches';
import { ratedVerdict } from '../../core/category/verdict';
import type { RulesForm } from '../../state/categories/useRulesForm';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { CategoryBadge } from '../weather/CategoryBadge';
import { LimitField } from './LimitField';
import { SwatchRow } from './SwatchRow';
import type { Reveal } from './useReveal';

const NAMES: Record<FlightCategory, string> = {
  VFR: 'Visual',
  MVFR: 'Marginal visual',
  IFR: 'Instrument',
  LIFR: 'Low instrument',
};

export const faultsPart = (category: FlightCategory): string => `faults-${category}`;

interface CategoryCardProps {
  category: FlightCategory;
  form: RulesForm;
  reveal: Reveal;
}

export function CategoryCard({ category, form, reveal }: CategoryCardProps): ReactElement {
  const { color } = form.rules[category];
  const colorName = upperFirst(findKey(SWATCHES, (swatch) => swatch === color) ?? '');
  const band = describeBand(category, form.rules, useFormat());
  const faults = form.faults.filter((fault) => fault.category === category);
  return (
    <View ref={reveal.partRef(category)} collapsable={false}>
      <Card testID={`rule-${category}`} style={styles.card}>
        <View style={styles.header}>
          <CategoryBadge verdict={ratedVerdict({ category, partial: false })} rules={form.rules} />
          <View style={styles.titles}>
            <Text variant="strong" role="heading" aria-level={2}>
              {NAMES[category]}
            </Text>
            <Text variant="small">
              {`${category === 'VFR' ? 'Needs both limits' : 'Either limit is enough'} · ${colorName}`}
            </Text>
          </View>
        </View>
        <View style={styles.fields}>
          {MEASURES.map((measure) => (
            <LimitField
              key={measure}
              form={form}
              field={{ category, measure }}
              band={band[measure]}
              invalid={faults.some(({ part }) => part === measure)}
              reveal={reveal}
            />
          ))}
        </View>
        {faults.length > 0 && (
          <View
            ref={reveal.partRef(faultsPart(category))}
            collapsable={false}
            role="alert"
            style={styles.faults}
          >
            {faults.map(({ part, message, raiseVfr }) => (
              <Fragment key={part + message}>
                <Notice icon={WarningCircleIcon} tone="danger" title={message} />
                {raiseVfr && <Button label="Raise VFR too" onPress={() => form.raiseVfr(raiseVfr)} />}
              </Fragment>
            ))}
          </View>
        )}
        <SwatchRow category={category} chosen={color} onPick={form.pickColor} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  titles: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  faults: { gap: space.sm },
});
