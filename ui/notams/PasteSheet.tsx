// The sheet that takes NOTAMs copied from a briefing. Closing it keeps the text.
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { MAX_PASTE_LENGTH } from '../../core/notams/paste';
import { describeRefusal } from '../../core/notams/pasteWords';
import { useDraft } from '../../state/notams/useDraft';
import type { PastedNotams } from '../../state/notams/usePaste';
import { space, typeScale } from '../../theme';
import { Button, ButtonRow } from '../Button';
import { Footnote } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

/** Few enough that the button stays above a small phone's keyboard. */
const FIELD_LINES = 6;
const NOT_SAVED = 'Could not save the NOTAMs. Check that the device has free storage.';

interface PasteSheetProps {
  icao: string;
  visible: boolean;
  replacing: boolean;
  onSubmit: PastedNotams['replace'];
  onClose(): void;
}

export function PasteSheet({ icao, visible, replacing, onSubmit, onClose }: PasteSheetProps): ReactElement {
  const [draft, setDraft] = useDraft(icao);
  const [problem, setProblem] = useState<string | null>(null);
  const [reading, setReading] = useState(false);

  function complain(message: string): void {
    setProblem(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function edit(text: string): void {
    if (text.length > MAX_PASTE_LENGTH) return complain(describeRefusal({ refused: 'tooLarge' }, icao));
    setProblem(null);
    setDraft(text);
  }

  async function submit(): Promise<void> {
    setReading(true);
    const outcome = await onSubmit(draft).catch(() => ({ saved: false }));
    setReading(false);
    if ('refused' in outcome) return complain(describeRefusal(outcome, icao));
    if (!outcome.saved) return complain(NOT_SAVED);
    edit('');
    onClose();
  }

  return (
    <Sheet visible={visible} title="Paste NOTAMs" closeLabel="Close" onClose={onClose}>
      <Footnote>
        {`One NOTAM or a whole bulletin, in ICAO or FAA format. Those for ${icao} ${replacing ? 'replace your earlier paste' : 'are kept on this device'}.`}
      </Footnote>
      <TextField
        label="NOTAM text"
        placeholder={`A0123/27 NOTAMN\nA) ${icao} B) … C) …\nE) …`}
        multiline
        autoFocus
        autoCapitalize="characters"
        // One over, so that a huge paste is cut short before it is laid out, yet still refused.
        maxLength={MAX_PASTE_LENGTH + 1}
        value={draft}
        onChangeText={edit}
        invalid={problem !== null}
        style={styles.field}
      />
      {problem !== null && (
        <Text variant="control" tone="danger" role="alert">
          {problem}
        </Text>
      )}
      <ButtonRow>
        <Button
          kind="primary"
          label={reading ? 'Reading…' : 'Read NOTAMs'}
          disabled={reading}
          onPress={submit}
        />
        {draft !== '' && <Button label="Clear text" onPress={() => edit('')} />}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: {
    ...typeScale.raw,
    height: FIELD_LINES * typeScale.raw.lineHeight + 2 * space.sm,
    paddingVertical: space.sm,
    textAlignVertical: 'top',
  },
});
