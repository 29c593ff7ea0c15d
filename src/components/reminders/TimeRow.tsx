import { useState, type ReactNode } from 'react';
import { getInstant, getLocalTime, LEAP_YEAR, makeDay, type Time } from '../../domain/day';
import { useRuntime } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { Row, type RowProps } from '../controls/Row';
import { Text } from '../controls/Text';

/** The picker works in instants. On this day no zone changes its clocks, so every time exists. */
const PLAIN_DAY = makeDay(LEAP_YEAR, 7, 15);

interface Props extends Pick<RowProps, 'subtitle' | 'icon'> {
  title: string;
  value: Time;
  onChange: (time: Time) => void;
}

export function TimeRow({ value, onChange, ...row }: Props): ReactNode {
  const { Picker } = useRuntime().services;
  const { format } = useTranslator();
  const { colors } = useAppTheme();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Row
        {...row}
        onPress={() => setPicking(true)}
        detail={
          <Text variant="label" color={colors.primary}>
            {format.time(value)}
          </Text>
        }
      />
      {picking && (
        <Picker
          mode="time"
          title={row.title}
          value={getInstant(PLAIN_DAY, value)}
          onDismiss={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onChange(getLocalTime(picked));
          }}
        />
      )}
    </>
  );
}
