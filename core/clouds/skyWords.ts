// What Cloud View says in words: of an empty sky, of each layer, and of the whole for a screen reader.
import { compact } from 'es-toolkit';
import { ceilingOf } from '../category/ceiling';
import { CLEAR_UP_TO_FT } from '../category/explain';
import { describeLayer } from '../reports/cloudWords';
import type { ClearSky, CloudCover, CloudLayer, Sky } from '../reports/types';
import type { Format } from '../units/format';

interface SkyWords {
  /** Stands in a view that has no band to draw. */
  headline: string | null;
  /** What the drawing cannot show. */
  caption: string | null;
}

const COVER_MEANINGS: Record<CloudCover, string> = {
  FEW: '1 to 2 eighths of the sky',
  SCT: '3 to 4 eighths of the sky',
  BKN: '5 to 7 eighths of the sky',
  OVC: 'the whole sky',
  VV: 'the sky is hidden, as by fog or snow',
};

function clearCaption(clearSky: ClearSky, format: Format): string | null {
  const limit = format.height(CLEAR_UP_TO_FT[clearSky] ?? null).text;
  const nothingSignificant = `no cloud below ${limit}, and no CB or TCU`;
  const promise = {
    CAVOK: nothingSignificant,
    NSC: nothingSignificant,
    NCD: `an automatic sensor detected no cloud below ${limit}`,
    CLR: `an automatic sensor detected no cloud below ${limit}`,
    SKC: null,
  }[clearSky];
  return promise && `${clearSky}: ${promise}. There may be cloud higher up.`;
}

export function skyWords(sky: Sky, format: Format): SkyWords {
  const { layers, clearSky } = sky;
  if (layers.length === 0) {
    return clearSky
      ? { headline: 'Sky clear', caption: clearCaption(clearSky, format) }
      : {
          headline: 'Sky not reported',
          caption: 'The report says nothing of cloud. There may be a ceiling.',
        };
  }
  const unplaced = layers.filter(({ baseFtAgl }) => baseFtAgl === null);
  const sentences = compact([
    unplaced.length > 0 && `Not drawn: ${unplaced.map((layer) => describeLayer(layer, format)).join('; ')}.`,
    !ceilingOf(sky).known && 'There may be a ceiling that this view does not show.',
  ]);
  return {
    headline: unplaced.length === layers.length ? 'Height unknown' : null,
    caption: sentences.join(' ') || null,
  };
}

/** "BKN: 5 to 7 eighths of the sky" */
export function describeCover({ cover }: CloudLayer): string {
  return cover ? `${cover}: ${COVER_MEANINGS[cover]}` : 'Amount not reported';
}

export function describeSideView(sky: Sky, format: Format): string {
  const { ft, known } = ceilingOf(sky);
  const noLine = known ? 'No ceiling' : 'Ceiling unknown';
  const sentences = [
    'Side view of the sky',
    sky.layers.length === 0 && skyWords(sky, format).headline,
    ...sky.layers.map((layer) => describeLayer(layer, format)),
    ft === Infinity ? noLine : `Ceiling ${format.height(ft).text}${known ? '' : ' or lower'}`,
  ];
  return `${compact(sentences).join('. ')}.`;
}
