import type { MeaningChoice } from '../../domain/reader/types';
import type { ToneName } from '../../theme/themes';
import type { IconName } from '../controls/Icon';

export const MEANING_CHOICES: readonly MeaningChoice[] = ['like', 'gift', 'avoid', 'fact'];

export const MEANING_LOOKS: Record<MeaningChoice | 'unsorted', { icon: IconName; tone: ToneName }> =
  {
    like: { icon: 'heart-outline', tone: 'accent' },
    gift: { icon: 'gift-outline', tone: 'soon' },
    avoid: { icon: 'cancel', tone: 'error' },
    fact: { icon: 'note-text-outline', tone: 'neutral' },
    unsorted: { icon: 'help-circle-outline', tone: 'neutral' },
  };
