import { useState, type ReactNode } from 'react';
import { instantOf, LEAP_YEAR, makeDay, timeOf, type Time } from '../domain/day';
import { useRuntime, useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

/** The picker works in instants. On this day no zone changes its clocks, so every time exists. */
const PLAIN_DAY = makeDay(LEAP_YEAR, 7, 15);

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: Time;
  onChange: (time: Time) => void;
}

export function TimeRow({ value, onChange, ...row }: Props): ReactNode {
  const { Picker } = useRuntime().services;
  const { format } = useWords();
  const { colors } = useAppTheme();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Row
        {...row}
        onPress={() => setPicking(true)}
        detail={
          <Text variant="labelLarge" color={colors.primary}>
            {format.time(value)}
          </Text>
        }
      />
      {picking && (
        <Picker
          mode="time"
          title={row.title}
          value={instantOf(PLAIN_DAY, value)}
          onDismiss={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onChange(timeOf(picked));
          }}
        />
      )}
    </>
  );
}
