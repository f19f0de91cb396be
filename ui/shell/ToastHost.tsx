// Shows the latest toast above the tab bar, and reads it out.
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { SECOND_MS } from '../../core/time/durations';
import { type Toast, ToastContext } from '../../state/toast';
import { AppearanceContext, radius, shadow, size, space, themedStyles, useAppearance } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { usePageMargins, useTabBarEdges } from '../usePageMargins';

const SHOW_MS = 4 * SECOND_MS;
const SHOW_WITH_ACTION_MS = 10 * SECOND_MS;

function ToastBar({ toast: { message, action }, onDone }: { toast: Toast; onDone(): void }): ReactElement {
  const styles = useStyles();
  const { paddingHorizontal: side } = usePageMargins();
  const bottom = useTabBarEdges().upper + space.md;
  return (
    <View role="alert" style={[styles.bar, { bottom, left: side, right: side }]}>
      <Text variant="control" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          kind="link"
          label={action.label}
          onPress={() => {
            onDone();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const opposite = useAppearance() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    if (!toast) return;
    // A keyboard would cover it.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOW_WITH_ACTION_MS : SHOW_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <AppearanceContext value={opposite}>
        {toast && <ToastBar toast={toast} onDone={() => setToast(null)} />}
      </AppearanceContext>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.notice,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  message: { flex: 1, paddingVertical: space.md },
}));
