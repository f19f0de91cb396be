// The cards that stand in for content: empty, failed or loading.
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, space, themedStyles, useColors } from '../theme';
import { Button, ButtonRow } from './Button';
import { Card } from './Card';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface StateCardProps {
  icon: Glyph;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function StateCard({ icon, title, message, children }: StateCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.disc}>
        <Icon glyph={icon} tone="accent" size={28} />
      </View>
      <View style={styles.words}>
        <Text variant="headline" role="heading" aria-level={2} style={styles.centred}>
          {title}
        </Text>
        <Text variant="secondary" style={styles.centred}>
          {message}
        </Text>
      </View>
      {children ? (
        <View style={styles.actions}>
          <ButtonRow>{children}</ButtonRow>
        </View>
      ) : null}
    </Card>
  );
}

/** `minHeight` holds the place of what is coming, so that what lies below hardly moves when it does. */
export function LoadingCard({ label, minHeight }: { label: string; minHeight?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.card, { minHeight }]}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Text variant="secondary">{label}</Text>
    </Card>
  );
}

/** For data on the device that could not be read. */
export function ReadFailedCard({ what, onRetry }: { what: string; onRetry(): unknown }): ReactElement {
  return (
    <StateCard
      icon={WarningCircleIcon}
      title={`Could not open ${what}`}
      message="Check that the device has free storage, then try again."
    >
      <Button kind="primary" label="Retry" onPress={() => onRetry()} />
    </StateCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.xl },
  disc: { padding: space.betweenCards, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  words: { gap: space.xs, width: '100%', maxWidth: 380 },
  centred: { textAlign: 'center' },
  actions: { maxWidth: '100%', marginTop: space.xs },
}));
