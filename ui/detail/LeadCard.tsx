// The answer at a glance: when it was observed, the category and its cause, the key readings and one plain sentence.
import type { ReactElement } from 'react';
import type { Verdict } from '../../core/category/verdict';
import { inPlainWords } from '../../core/reports/plainWords';
import type { MetarReport } from '../../core/reports/types';
import { useFormat } from '../../state/user/useSettings';
import { Card, Divider } from '../Card';
import { Text } from '../Text';
import { CategoryStrip } from '../weather/CategoryStrip';
import { Hazards } from '../weather/Hazards';
import { ReadingGrid } from '../weather/MetarReading';
import { ObservedLine } from '../weather/ObservedLine';

export function LeadCard({ report, verdict }: { report: MetarReport; verdict: Verdict }): ReactElement {
  const sentence = inPlainWords(report, useFormat());
  return (
    <Card>
      <ObservedLine report={report} />
      <CategoryStrip conditions={report} verdict={verdict} />
      <Hazards conditions={report} />
      <ReadingGrid report={report} large />
      {sentence !== '' && (
        <>
          <Divider />
          <Text>{sentence}</Text>
        </>
      )}
    </Card>
  );
}
