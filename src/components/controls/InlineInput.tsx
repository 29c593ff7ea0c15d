import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Field } from '../../domain/forms/fields';
import { useTapGuard } from '../../hooks/tapGuard';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Input } from './Input';

interface Props<Value> {
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
  parse: (typed: string) => Field<Value>;
  /** Returns false to keep the text in the field. */
  onAdd: (value: Value) => boolean;
}

/** The last row of a list, which adds an item to it. */
export function InlineInput<Value>({
  label,
  value,
  onChangeText,
  parse,
  onAdd,
}: Props<Value>): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const [wasRejected, setRejected] = useState(false);
  const blockTaps = useTapGuard();
  const parsed = parse(value);
  const error = wasRejected || parsed.error?.code === 'tooLong' ? parsed.error : undefined;

  const submitText = (): void => {
    blockTaps();
    if (parsed.error) setRejected(true);
    else if (onAdd(parsed.value)) onChangeText('');
  };

  return (
    <View>
      <View style={styles.row}>
        <Icon name="plus" color={colors.primary} />
        <Input
          label={label}
          placeholder={label}
          value={value}
          onChangeText={(typed) => {
            setRejected(false);
            onChangeText(typed);
          }}
          // The keyboard stays open for the next item.
          submitBehavior="submit"
          onSubmitEditing={submitText}
          onBlur={() => setRejected(false)}
          enterKeyHint="done"
          style={styles.input}
        />
        {value !== '' && <Button label={t('common.add')} onPress={submitText} />}
      </View>
      <ErrorText error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  input: { flex: 1, paddingHorizontal: space.md },
});
