import type { ReminderContent } from '../domain/reminders/plan';
import type { HeldReminder } from '../services/reminderScheduler';
import { formatCountdownSentence, joinWithDots, prefixName } from './phrases';
import { TRANSLATIONS, type Translator } from './translator';

type DateContent = Extract<ReminderContent, { kind: 'date' }>;

function formatDateBody({ t }: Translator, { gifts }: DateContent): string {
  if (!gifts) return t('notification.plainDay');
  return (
    joinWithDots(...gifts.toBuy) ||
    t(gifts.hasBought ? 'notification.allBought' : 'notification.noGifts')
  );
}

/** A yearly reminder repeats this text, so it holds no age, weekday or year. */
export function formatReminder(
  translator: Translator,
  content: ReminderContent,
): { title: string; body: string } {
  const { t } = translator;
  if (content.kind === 'date' || content.kind === 'step') {
    return {
      title: prefixName(
        content.name,
        formatCountdownSentence(translator, content.title, content.lead),
      ),
      body:
        content.kind === 'date'
          ? formatDateBody(translator, content)
          : t('notification.step', { text: content.stepText }),
    };
  }
  const title = t(`notification.${content.kind}.title`);
  return {
    title:
      content.kind === 'discreet'
        ? formatCountdownSentence(translator, title, content.lead)
        : title,
    body: t(`notification.${content.kind}.body`),
  };
}

/** Whether a notification that the phone holds has none of the user's text, in either language. */
export function isDiscreetText({ dateId, title, body }: HeldReminder): boolean {
  const discreetTexts = Object.values(TRANSLATIONS).flatMap(({ notification }) => [
    notification.discreet,
    notification.discreetStep,
  ]);
  return (
    dateId === null ||
    discreetTexts.some((text) => title.startsWith(text.title) && body === text.body)
  );
}
