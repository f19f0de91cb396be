// Saves the form and leaves the editor, or leads the user to what blocks it.
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { RulesForm } from '../../state/categories/useRulesForm';
import { useShowToast } from '../../state/toast';
import { useChangeRules } from '../../state/user/useRules';
import { faultsPart } from './CategoryCard';
import type { Reveal } from './useReveal';

export function useSave(form: RulesForm, reveal: Reveal): { save(): Promise<void>; saved: boolean } {
  const changeRules = useChangeRules();
  const showToast = useShowToast();
  const [saved, setSaved] = useState(false);

  // After a render, so that the guard against leaving is off by then.
  useEffect(() => {
    if (!saved) return;
    showToast({ message: 'Flight categories saved' });
    if (router.canGoBack()) router.back();
    else router.replace('/settings');
  }, [saved, showToast]);

  async function save(): Promise<void> {
    Keyboard.dismiss();
    const fault = form.blockingFault;
    if (!fault) return setSaved(await changeRules(() => form.rules));
    form.leaveField();
    reveal.show(fault.category, faultsPart(fault.category));
    AccessibilityInfo.announceForAccessibility(`Not saved. ${fault.category}: ${fault.message}`);
  }

  return { save, saved };
}
