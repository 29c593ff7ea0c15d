import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapLightly(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
