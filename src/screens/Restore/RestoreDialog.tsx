import { useState, type ReactNode } from 'react';
import { AppDialog } from '../../components/controls/AppDialog';
import { Row, ShowMoreRow } from '../../components/controls/Row';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { getTimestampDay } from '../../domain/records';
import type { RestoreChoices } from '../../domain/restore/mergeLists';
import { DEFAULT_CHOICES } from '../../domain/restore/planRestore';
import { TEXT_LIMITS, truncateText } from '../../domain/text';
import { useActions, useAppState } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { useTruncatedList } from '../../hooks/useTruncatedList';
import { joinList, joinWithDots } from '../../i18n/phrases';
import type { Backup } from '../../storage/backupFile';
import { ConflictChoice } from './ConflictChoice';
import { RestoreSummary } from './RestoreSummary';

const INITIAL_CONFLICT_COUNT = 5;
const MAX_LISTED_NAMES = 12;

function toggleMember(
  members: ReadonlySet<string>,
  member: string,
  isIncluded: boolean,
): Set<string> {
  return new Set(
    isIncluded ? [...members, member] : [...members].filter((each) => each !== member),
  );
}

function RestoreConfirmation({ backup }: { backup: Backup }): ReactNode {
  const translator = useTranslator();
  const { closeBackup, previewRestore, restoreBackup } = useActions();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const plan = previewRestore(backup, choices);
  const { visibleItems: conflicts, ...truncation } = useTruncatedList(
    plan.conflicts,
    INITIAL_CONFLICT_COUNT,
  );

  const { t, format } = translator;
  const savedDay = backup.savedAt && getTimestampDay(backup.savedAt);
  const names = backup.contents.notebooks.map(({ name }) => truncateText(name, TEXT_LIMITS.name));
  const description = joinWithDots(
    savedDay && t('backup.savedOn', { day: format.fullDay(savedDay) }),
    joinList(translator, [
      ...names.slice(0, MAX_LISTED_NAMES),
      names.length > MAX_LISTED_NAMES && '…',
    ]),
  );
  const setChoice = (field: keyof RestoreChoices, member: string, isIncluded: boolean): void =>
    setChoices({ ...choices, [field]: toggleMember(choices[field], member, isIncluded) });

  return (
    <AppDialog
      placement="bottom"
      title={t('backup.confirmTitle')}
      message={description}
      onClose={closeBackup}
      confirm={{ label: t('backup.confirm'), onPress: () => restoreBackup(backup, choices) }}
    >
      <RestoreSummary plan={plan} invalidCount={backup.invalidCount} />
      {plan.namesakes.map(({ id, name }) => (
        <SwitchRow
          key={id}
          title={t('backup.join', { name })}
          subtitle={t(choices.separateNotebookIds.has(id) ? 'backup.keptApart' : 'backup.joined')}
          value={!choices.separateNotebookIds.has(id)}
          onChange={(isJoined) => setChoice('separateNotebookIds', id, !isJoined)}
        />
      ))}
      {conflicts.length > 0 && (
        <Row
          bold
          title={t('backup.conflicts', { count: plan.conflicts.length })}
          subtitle={t('backup.conflictsHint')}
        />
      )}
      {conflicts.map((conflict) => (
        <ConflictChoice
          key={conflict.key}
          conflict={conflict}
          lists={plan.data}
          usesFileVersion={choices.fileVersionKeys.has(conflict.key)}
          onChange={(usesFileVersion) =>
            setChoice('fileVersionKeys', conflict.key, usesFileVersion)
          }
        />
      ))}
      {truncation.nextCount > 0 && <ShowMoreRow {...truncation} />}
    </AppDialog>
  );
}

/** Follows the file picker, whichever screen opened that. */
export function RestoreDialog(): ReactNode {
  const { t } = useTranslator();
  const { closeBackup } = useActions();
  const picked = useAppState((state) => state.pickedBackup);
  if (!picked) return null;
  if (typeof picked !== 'string') return <RestoreConfirmation backup={picked} />;
  return (
    <AppDialog
      title={t('backup.problemTitle')}
      message={t(`backup.problems.${picked}`)}
      closeLabel={t('common.ok')}
      onClose={closeBackup}
    />
  );
}
