import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Notebook } from '../../domain/records';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { Text } from '../controls/Text';

interface Props {
  notebook: Notebook;
  score: number;
  size?: number;
}

export function ScoreRing({ notebook, score, size = 48 }: Props): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const { ink } = useNotebookTone(notebook.color);
  const strokeWidth = size / 13;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.scoreSentence', { name: notebook.name, score })}
      style={styles.frame}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.surfaceVariant} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={ink}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
          />
        )}
      </Svg>
      <Text
        variant="label"
        style={[styles.figure, { fontSize: size * 0.27, lineHeight: size / 2 }]}
      >
        {`${score}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
  figure: { position: 'absolute' },
});
