// The frame of a screen: its header, and under it a body that scrolls or holds a list.
import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { usePageMargins } from './usePageMargins';

interface PageProps {
  title: string;
  subtitle?: string;
  /** For a screen above the tabs. */
  back?: boolean;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Page({ title, subtitle, back, actions, children }: PageProps): ReactElement {
  const styles = useStyles();
  const { paddingHorizontal } = usePageMargins();
  return (
    <View style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.header, { paddingHorizontal }]}>
        {back && <IconButton icon={CaretLeftIcon} label="Back" onPress={goBack} />}
        <View style={styles.titles}>
          <Text variant={back ? 'name' : 'title'} role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A page's body, as a column of cards. */
export function PageScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.cards, usePageMargins(), props.contentContainerStyle]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center', paddingLeft: space.xs },
  cards: { gap: space.betweenCards },
}));
