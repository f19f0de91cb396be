// A sheet over the screen, with a large title on the left and its closing link on the right.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  closeLabel?: string;
  /** Also called by a tap outside, and by Android's back button. */
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ visible, title, closeLabel = 'Done', onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <Text variant="name" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
              {title}
            </Text>
            <Button kind="link" label={closeLabel} onPress={onClose} style={styles.close} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContent,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingLeft: space.xl,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  close: { maxWidth: '45%' },
  content: { gap: space.betweenCards, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
