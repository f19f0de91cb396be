// The Category Editor: a live preview over the four categories' limits and colours.
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FLIGHT_CATEGORIES } from '../../core/category/rules';
import { useFavouriteEffects } from '../../state/categories/useFavouriteEffects';
import { useRulesForm } from '../../state/categories/useRulesForm';
import { space } from '../../theme';
import { Page, PageScroll } from '../Page';
import { usePageMargins, useTabBarEdges } from '../usePageMargins';
import { FeedNotice } from '../weather/FeedNotice';
import { CategoryCard } from './CategoryCard';
import { LeaveGuard } from './LeaveGuard';
import { PreviewCard } from './PreviewCard';
import { SaveBar } from './SaveBar';
import { PaletteAndReset, Presets } from './StartingPoints';
import { useReveal } from './useReveal';
import { useSave } from './useSave';

/** The preview stays above the form while that leaves it this much, at the usual text size; otherwise it scrolls too. */
const MIN_FORM_HEIGHT_PT = 120;

export function CategoryEditorScreen(): ReactElement {
  const form = useRulesForm();
  const favourites = useFavouriteEffects(form.rules);
  const { reveal, scrollProps, contentRef } = useReveal();
  const { save, isSaved } = useSave(form, reveal);
  const { paddingHorizontal } = usePageMargins();
  const { fontScale } = useWindowDimensions();
  // The keyboard covers the room that the save bar leaves for the home bar.
  const keyboardOffset = space.sm - useTabBarEdges().lower;
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [previewHeight, setPreviewHeight] = useState(0);
  const pinned = bodyHeight - previewHeight >= MIN_FORM_HEIGHT_PT * fontScale;
  const preview = (
    <PreviewCard
      form={form}
      favourites={favourites}
      onLayout={({ nativeEvent }) => setPreviewHeight(nativeEvent.layout.height)}
    />
  );

  return (
    <Page back title="Flight categories" subtitle="Set what they mean for you">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.fill}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
          {pinned && <View style={[styles.pinned, { paddingHorizontal }]}>{preview}</View>}
          <PageScroll {...scrollProps} contentContainerStyle={styles.scrolled}>
            <View ref={contentRef} collapsable={false} style={styles.cards}>
              {!pinned && preview}
              {favourites.favouriteCount > 0 && <FeedNotice feed={favourites.feed} />}
              <Presets form={form} />
              {FLIGHT_CATEGORIES.map((category) => (
                <CategoryCard key={category} category={category} form={form} reveal={reveal} />
              ))}
              <PaletteAndReset form={form} />
            </View>
          </PageScroll>
        </View>
        <SaveBar form={form} onSave={save} />
      </KeyboardAvoidingView>
      <LeaveGuard unsaved={form.unsaved} isSaved={isSaved} onSave={save} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { zIndex: 1, paddingBottom: space.sm },
  scrolled: { paddingBottom: space.xl },
  cards: { gap: space.betweenCards, paddingTop: space.xs },
});
