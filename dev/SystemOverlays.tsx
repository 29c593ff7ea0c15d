import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { phone, phoneView, systemPrompt } from './browserPhone';

/** What the phone itself would draw over the app: the latest notification, and its prompt. */
export function SystemOverlays(): ReactNode {
  const latest = useStore(phoneView, (state) => state.reminders.delivered.at(-1));
  const { answer } = useStore(systemPrompt);
  return (
    <>
      {latest && (
        <div className="banner" role="status">
          <button className="banner-text" onClick={() => phone.reminders.tap(latest)}>
            <strong>{latest.title}</strong> {latest.body}
          </button>
          <button
            aria-label="Clear notifications"
            onClick={() =>
              phone.reminders.delivered.forEach(({ id }) => phone.reminders.swipeAway(id))
            }
          >
            ✕
          </button>
        </div>
      )}
      {answer && (
        <div className="scrim">
          <div className="prompt" role="alertdialog" aria-labelledby="prompt-title">
            <strong id="prompt-title">Allow Saijai to send you notifications?</strong>
            <button onClick={() => answer('granted')}>Allow</button>
            <button onClick={() => answer('denied')}>Don’t allow</button>
          </div>
        </div>
      )}
    </>
  );
}
