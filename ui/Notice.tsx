// A tinted strip with something that the user should know, and perhaps what to do about it.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: Glyph;
  title: string;
  detail?: string;
  tone?: 'caution' | 'accent' | 'danger';
  /** A link button. */
  children?: ReactNode;
}

export function Notice({ icon, title, detail, tone = 'caution', children }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon glyph={icon} tone={tone} weight="bold" />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="control" tone={tone}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" tone="body">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.notice,
  },
  // With large text the link takes a line of its own rather than squeeze the words.
  words: { flexGrow: 1, flexBasis: '60%', paddingVertical: space.sm },
  caution: { backgroundColor: colors.cautionTint },
  accent: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
}));
