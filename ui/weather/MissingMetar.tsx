// Says why there is no decoded METAR to show: it is on its way, out of reach, absent or unreadable.
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactElement } from 'react';
import type { Verdict } from '../../core/category/verdict';
import type { MetarReport } from '../../core/reports/types';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { LoadingCard } from '../StateCard';
import { NotLoadedCard } from './NotLoadedCard';
import { ObservedLine } from './ObservedLine';

interface MissingMetarProps {
  icao: string;
  report: MetarReport | null;
  verdict: Verdict;
}

export function MissingMetar({ icao, report, verdict }: MissingMetarProps): ReactElement {
  if (verdict.gap === 'loading') return <LoadingCard label="Loading the weather" />;
  if (verdict.gap === 'notLoaded') return <NotLoadedCard kind="METAR" icao={icao} />;
  if (!report || report.status === 'nil') {
    return (
      <Notice
        tone="accent"
        icon={CloudSlashIcon}
        title="No report"
        detail={`${icao} has no current METAR.`}
      />
    );
  }
  return (
    <Card>
      <ObservedLine report={report} />
      <Notice
        icon={QuestionIcon}
        title="Could not decode"
        detail="The report is shown below as it was issued."
      />
    </Card>
  );
}
