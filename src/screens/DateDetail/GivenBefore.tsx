import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Panel';
import { Row } from '../../components/Row';
import { RowMenu } from '../../components/RowMenu';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { GiftIdea } from '../../domain/records';
import { useActions, useWords } from '../../hooks/runtime';
import { space } from '../../theme/tokens';

export function GivenBefore({ gifts }: { gifts: readonly GiftIdea[] }): ReactNode {
  const { t, format } = useWords();
  const { setGiftBought, deleteGift } = useActions();
  return (
    <Section title={t('gifts.given')}>
      <RowGroup>
        {gifts.map((gift) => (
          <View key={gift.id} style={styles.row}>
            <View style={styles.gift}>
              <Row
                icon="gift-open-outline"
                title={gift.text}
                detail={gift.tickedFor !== null && <Text muted>{format.year(gift.tickedFor)}</Text>}
              />
            </View>
            <RowMenu
              text={gift.text}
              options={[
                {
                  label: t('gifts.putBack'),
                  icon: 'undo',
                  onPress: () => setGiftBought(gift, false),
                },
              ]}
              onDelete={() => deleteGift(gift.id)}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  gift: { flex: 1, marginRight: -space.md },
});
