// Text in an airport's paste field. It outlives the sheet and the screen, for as long as the app runs.
import { useState } from 'react';

const drafts = new Map<string, string>();

export function useDraft(icao: string): [draft: string, setDraft: (text: string) => void] {
  const [draft, setDraft] = useState(drafts.get(icao) ?? '');
  return [
    draft,
    (text) => {
      drafts.set(icao, text);
      setDraft(text);
    },
  ];
}
