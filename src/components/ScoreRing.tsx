import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { Notebook } from '../domain/records';
import { useGlide } from '../hooks/motion';
import { useWords } from '../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../hooks/theme';
import { radius } from '../theme/tokens';
import { Text } from './Text';

interface HalfProps {
  score: Animated.Value;
  /** The score at which this half starts to fill: the right half first, then the left. */
  start: 0 | 50;
  ring: { width: number; height: number; borderWidth: number; borderColor: string };
}

/** Half a ring, turned into a window that shows half the circle. An SVG library would add 0.2 MB. */
function Half({ score, start, ring }: HalfProps): ReactNode {
  const rotate = score.interpolate({
    inputRange: [start, start + 50],
    outputRange: ['-180deg', '0deg'],
    extrapolate: 'clamp',
  });
  return (
    <View style={[StyleSheet.absoluteFill, start === 0 && styles.turned]}>
      <View style={styles.leftHalf}>
        <Animated.View style={{ width: ring.width, transform: [{ rotate }] }}>
          <View style={styles.leftHalf}>
            <View style={[styles.round, ring]} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

interface Props {
  notebook: Notebook;
  score: number;
  size?: number;
  /** The ring fills from here when it appears. */
  from?: number;
}

export function ScoreRing({ notebook, score, size = 52, from }: Props): ReactNode {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const { ink } = useNotebookTone(notebook.color);
  const shown = useGlide(score, from);
  const ring = { width: size, height: size, borderWidth: Math.round(size / 13), borderColor: ink };

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.scoreSentence', { name: notebook.name, score })}
      style={styles.frame}
    >
      <View style={[styles.round, ring, { borderColor: colors.outlineVariant }]} />
      {score > 0 && <Half score={shown} start={0} ring={ring} />}
      {score > 50 && <Half score={shown} start={50} ring={ring} />}
      <Text
        variant="titleSmall"
        allowFontScaling={false}
        style={[styles.figure, { fontSize: size / 4, lineHeight: size / 2 }]}
      >
        {`${score}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radius.round },
  leftHalf: { width: '50%', overflow: 'hidden' },
  turned: { transform: [{ rotate: '180deg' }] },
  figure: { position: 'absolute' },
});
