import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppDialog } from '../../components/controls/AppDialog';
import { Notice } from '../../components/controls/Notice';
import { Row } from '../../components/controls/Row';
import { getLocalDay } from '../../domain/day';
import { groupByKey, sortByKey } from '../../domain/lists';
import { useSetting } from '../../hooks/records';
import { useActions, useAppState } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { joinList } from '../../i18n/phrases';
import { selectDamagedCollections } from '../../store/selectors';
import type { OrphanedReminder } from '../../store/state';

/** Lists the unreadable dates by the text of their reminders, so that they can be entered again. */
function CancelRemindersDialog({
  orphans,
  onClose,
}: {
  orphans: readonly OrphanedReminder[];
  onClose: () => void;
}): ReactNode {
  const { t, format } = useTranslator();
  const { dismissDamage } = useActions();
  const remindersByDate = [...groupByKey(orphans, ({ dateId }) => dateId).values()];
  return (
    <AppDialog
      title={t('storage.cancelTitle')}
      message={t('storage.cancelBody', { count: remindersByDate.length })}
      closeLabel={t('storage.keepReminders')}
      onClose={onClose}
      confirm={{ label: t('storage.cancelReminders'), destructive: true, onPress: dismissDamage }}
    >
      {remindersByDate
        .flatMap((reminders) => sortByKey(reminders, ({ lead }) => lead).slice(0, 1))
        .map(({ id, title, fireAt }) => (
          <Row
            key={id}
            icon="bell-outline"
            title={t('storage.reminderOn', { day: format.fullDay(getLocalDay(fireAt)) })}
            subtitle={`“${title}”`}
          />
        ))}
    </AppDialog>
  );
}

export function DamageNotice(): ReactNode {
  const translator = useTranslator();
  const { dismissDamage, pickBackup } = useActions();
  const damagedNames = useAppState(useShallow(selectDamagedCollections));
  const orphans = useAppState((state) => state.orphanedReminders);
  const isDiscreetAssumed = useSetting('isDiscreetAssumed');
  const [isConfirming, setConfirming] = useState(false);
  if (damagedNames.length === 0) return null;

  const { t } = translator;
  const collections = joinList(
    translator,
    damagedNames.map((name) => t(`storage.collections.${name}`)),
  );
  const body = t('storage.damagedBody', { collections });
  return (
    <>
      <Notice
        icon="alert-outline"
        title={t('storage.damaged')}
        body={isDiscreetAssumed ? `${body} ${t('storage.discreetAssumed')}` : body}
        actions={[
          {
            label: t('common.dismiss'),
            onPress: orphans.length > 0 ? () => setConfirming(true) : dismissDamage,
          },
          { label: t('backup.restore'), onPress: () => void pickBackup() },
        ]}
      />
      {isConfirming && (
        <CancelRemindersDialog orphans={orphans} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}
