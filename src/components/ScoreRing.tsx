import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Notebook } from '../domain/records';
import { useGlide } from '../hooks/motion';
import { useWords } from '../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../hooks/theme';
import { Text } from './Text';

interface Props {
  notebook: Notebook;
  score: number;
  size?: number;
  /** The ring fills from here when it appears. */
  from?: number;
}

export function ScoreRing({ notebook, score, size = 52, from = score }: Props): ReactNode {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const { ink } = useNotebookTone(notebook.color);
  const glide = useGlide(score, from);
  const [filled, setFilled] = useState(from);
  useEffect(() => {
    const listener = glide.addListener(({ value }) => setFilled(value));
    return () => glide.removeListener(listener);
  }, [glide]);

  const strokeWidth = size / 13;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.scoreSentence', { name: notebook.name, score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors.outlineVariant} />
          {filled > 0 && (
            <Circle
              {...circle}
              stroke={ink}
              strokeLinecap="round"
              strokeDasharray={[(length * filled) / 100, length]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="titleSmall"
        allowFontScaling={false}
        style={{ fontSize: size / 4, lineHeight: size / 2 }}
      >
        {`${score}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
