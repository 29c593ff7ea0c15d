import type { ReminderContent } from '../domain/reminders/plan';
import { countdownSentence, dotted, withName } from './phrases';
import type { Words } from './words';

/** A yearly reminder repeats these words, so they hold no age, weekday or year. */
export function reminderText(
  words: Words,
  content: ReminderContent,
): { title: string; body: string } {
  const { t } = words;
  if (content.kind === 'date') {
    const { name, giftsToBuy, hasGifts } = content;
    return {
      title: withName(name, countdownSentence(words, content.title, content.lead)),
      body:
        dotted(...giftsToBuy) || t(hasGifts ? 'notification.allBought' : 'notification.noGifts'),
    };
  }
  const title = t(`notification.${content.kind}.title`);
  return {
    title: content.kind === 'discreet' ? countdownSentence(words, title, content.lead) : title,
    body: t(`notification.${content.kind}.body`),
  };
}
