// A setting's row. The platform's own picker lies over it, unseen, and opens at a tap anywhere on it.
import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { SETTING_CHOICES, type Settings } from '../../core/settings/settings';
import { useChangeSettings, useSettings } from '../../state/user/useSettings';
import { useAppearance } from '../../theme';
import { selectionTick } from '../haptics';
import { type Glyph, Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

type Choice = Settings[keyof Settings];

interface PickerRowProps {
  setting: keyof Settings;
  label: string;
  icon: Glyph;
  /** For choices that are not shown as they are stored. */
  names?: Partial<Record<Choice, string>>;
}

export function PickerRow({ setting, label, icon, names }: PickerRowProps): ReactElement {
  const saved = useSettings()[setting];
  const change = useChangeSettings();
  // The picker reverts a choice that is not its value by the very next render, which is sooner than a query updates.
  const [saving, setSaving] = useState<Choice | null>(null);
  const value = saving ?? saved;
  // A failed save starts the picker afresh, closed: iOS's would cover the message.
  const [failedSaves, setFailedSaves] = useState(0);
  const choices = SETTING_CHOICES[setting];
  const nameOf = (choice: Choice): string => names?.[choice] ?? String(choice);

  async function choose(choice: Choice | undefined): Promise<void> {
    if (choice === undefined || choice === value) return;
    selectionTick();
    setSaving(choice);
    const written = await change((settings) => ({ ...settings, [setting]: choice }));
    setSaving(null);
    if (!written) setFailedSaves((count) => count + 1);
  }

  return (
    <View>
      <View aria-hidden>
        <Row label={label} icon={icon}>
          <Text variant="strong" tone="accent">
            {nameOf(value)}
          </Text>
          <Icon glyph={CaretUpDownIcon} size={14} weight="bold" />
        </Row>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          key={failedSaves}
          value={value}
          items={choices.map((choice) => ({ value: choice, label: nameOf(choice) }))}
          onValueChange={(_, index) => choose(choices[index])}
          placeholder={{}}
          darkTheme={useAppearance() === 'dark'}
          fixAndroidTouchableBug
          touchableWrapperProps={{
            style: styles.fill,
            // TouchableOpacity does not pass `role` on.
            accessibilityRole: 'button',
            accessibilityLabel: `${label}, ${nameOf(value)}`,
          }}
          pickerProps={{ accessibilityLabel: label, prompt: label }}
          style={{
            viewContainer: styles.fill,
            headlessAndroidContainer: styles.fill,
            inputWeb: styles.unseen,
            // iOS's bar has arrows for moving between fields, which lead nowhere here.
            chevronContainer: { display: 'none' },
            modalViewMiddle: { justifyContent: 'flex-end' },
          }}
        >
          <View />
        </PickerSelect>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, unseen: { flex: 1, opacity: 0, cursor: 'pointer' } });
