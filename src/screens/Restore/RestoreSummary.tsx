import type { ReactNode } from 'react';
import { DialogContent } from '../../components/controls/AppDialog';
import { IconLine } from '../../components/controls/IconLine';
import { Text } from '../../components/controls/Text';
import type { RestorePlan } from '../../domain/restore/planRestore';
import type { Preferences, Settings } from '../../domain/settings';
import { useAppState } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import type { TextKey } from '../../i18n/en';
import { formatSwitchState } from '../../i18n/phrases';
import type { Translator } from '../../i18n/translator';
import { hasMissingDates } from '../../store/selectors';

function formatPreference(
  translator: Translator,
  name: keyof Preferences,
  settings: Settings,
): string {
  const { t, format } = translator;
  const texts: Record<keyof Preferences, [TextKey, string]> = {
    defaultRemindTime: ['settings.defaultTime', format.time(settings.defaultRemindTime)],
    discreet: ['settings.discreet', formatSwitchState(translator, settings.discreet)],
    weeklyNudge: ['settings.nudge', formatSwitchState(translator, settings.weeklyNudge)],
    theme: ['settings.theme', t(`settings.themes.${settings.theme}`)],
    language: ['settings.language', t(`settings.languages.${settings.language}`)],
    era: ['settings.years', t(`settings.eras.${settings.era}`)],
  };
  const [labelKey, value] = texts[name];
  return `${t(labelKey)}: ${value}`;
}

/** Everything that a restore will do without a further choice. */
export function RestoreSummary({
  plan,
  invalidCount,
}: {
  plan: RestorePlan;
  invalidCount: number;
}): ReactNode {
  const translator = useTranslator();
  const { colors } = useAppTheme();
  const orphans = useAppState((state) => state.orphanedReminders);
  const { t } = translator;
  const { data, addedCounts, changedPreferences, conflicts } = plan;
  const hasChanges = addedCounts.length + changedPreferences.length > 0;
  const isIdentical = !hasChanges && conflicts.length === 0 && invalidCount === 0;

  return (
    <DialogContent>
      {hasChanges && <Text variant="body">{t('backup.confirmBody')}</Text>}
      {isIdentical && <Text variant="body">{t('backup.nothingNew')}</Text>}
      {addedCounts.map(({ listName, count }) => (
        <IconLine key={listName} icon="plus" color={colors.onSurface}>
          {t(`backup.counts.${listName}`, { count })}
        </IconLine>
      ))}
      {changedPreferences.map((name) => (
        <IconLine key={name} icon="cog-outline" color={colors.onSurface}>
          {formatPreference(translator, name, data.settings)}
        </IconLine>
      ))}
      {invalidCount > 0 && (
        <IconLine icon="alert-outline" color={colors.error}>
          {t('backup.lost', { count: invalidCount })}
        </IconLine>
      )}
      {hasMissingDates(orphans, data.dates) && (
        <IconLine icon="alert-outline" color={colors.error}>
          {t('backup.datesStillMissing')}
        </IconLine>
      )}
    </DialogContent>
  );
}
