import type { ReactNode } from 'react';
import { IconLine } from '../components/controls/IconLine';
import { TextField } from '../components/controls/TextField';
import { EditorScreen } from '../components/screen/EditorScreen';
import type { ParamsOf, RouteProps } from '../components/screen/recordScreens';
import { parseGiftForm, type GiftValues } from '../domain/forms/giftForm';
import type { GiftIdea } from '../domain/records';
import { useRecord } from '../hooks/records';
import { useActions } from '../hooks/runtime';
import { useTranslator } from '../hooks/translator';
import { useEditor } from '../hooks/useEditor';
import { formatBoughtDay, joinWithDots } from '../i18n/phrases';

function GiftEditor({ gift }: { gift: GiftIdea }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { editGift, deleteGift } = useActions();
  const notebook = useRecord('notebooks', gift.notebookId);
  const date = useRecord('dates', gift.dateId);
  const editor = useEditor<GiftValues, GiftValues>({
    initial: gift,
    parse: parseGiftForm,
    save: (values) => editGift(gift, values),
  });
  const { draft, change } = editor;

  return (
    <EditorScreen
      title={t('gifts.editTitle')}
      editor={editor}
      remove={{ label: t('gifts.delete'), onPress: () => deleteGift(gift.id) }}
    >
      <TextField
        label={t('gifts.field')}
        value={draft.text}
        onChangeText={(text) => change({ text })}
        error={editor.getError('text')}
      />
      <TextField
        multiline
        label={t('noteEditor.details')}
        placeholder={t('gifts.detailsHint')}
        value={draft.details}
        onChangeText={(details) => change({ details })}
        error={editor.getError('details')}
      />
      <IconLine icon="gift-outline">
        {joinWithDots(
          notebook?.name,
          date?.title ?? t('gifts.anyOccasion'),
          gift.boughtFor && formatBoughtDay(translator, gift.boughtFor, date !== undefined),
        )}
      </IconLine>
    </EditorScreen>
  );
}

export function GiftEditorScreen({ route }: RouteProps<ParamsOf<'GiftEditor'>>): ReactNode {
  const gift = useRecord('gifts', route.params.giftId);
  return gift && <GiftEditor gift={gift} />;
}
