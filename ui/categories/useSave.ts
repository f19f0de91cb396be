// Saves the form and leaves the editor, or leads the user to what blocks it.
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { Fault } from '../../core/category/editor/faults';
import type { RulesForm } from '../../state/categories/useRulesForm';
import { useShowToast } from '../../state/toast';
import { useChangeRules } from '../../state/user/useRules';
import { faultsPart } from './CategoryCard';
import type { Reveal } from './useReveal';

export function useSave(form: RulesForm, reveal: Reveal): { save(): Promise<void>; isSaved(): boolean } {
  const navigation = useNavigation();
  const changeRules = useChangeRules();
  const showToast = useShowToast();
  // Not state, which would draw the editor once more on its way out.
  const saved = useRef(false);

  function leadTo({ category, message }: Fault): void {
    form.leaveField();
    reveal.show(category, faultsPart(category));
    AccessibilityInfo.announceForAccessibility(`Not saved. ${category}: ${message}`);
  }

  async function save(): Promise<void> {
    Keyboard.dismiss();
    if (form.blockingFault) return leadTo(form.blockingFault);
    const written = await changeRules(() => form.rules);
    // A double tap must not go back twice.
    if (!written || saved.current) return;
    saved.current = true;
    showToast({ message: 'Flight categories saved' });
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/settings');
  }

  return { save, isSaved: () => saved.current };
}
