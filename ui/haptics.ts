// The app's two kinds of haptic feedback. A device without them stays silent.
import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export function selectionTick(): void {
  selectionAsync().catch(noop);
}

export function lightImpact(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}
