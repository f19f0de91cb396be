// A small word in a tinted capsule, and a wrapping row of them.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: Glyph;
  tone?: 'muted' | 'accent' | 'caution';
}

export function Tag({ label, icon, tone = 'muted' }: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      {icon && <Icon glyph={icon} tone={tone} size={14} weight="fill" />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
  muted: { backgroundColor: colors.pressed },
  accent: { backgroundColor: colors.accentTint },
  caution: { backgroundColor: colors.cautionTint },
}));
