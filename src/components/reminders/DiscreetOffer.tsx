import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSetting } from '../../hooks/records';
import { useActions, useAppState } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme/tokens';
import { IconButton } from '../controls/Button';
import { RowGroup } from '../controls/Panel';
import { SwitchRow } from '../controls/SwitchRow';
import { Text } from '../controls/Text';

export function DiscreetSwitch(): ReactNode {
  const { t } = useTranslator();
  const { changeSettings } = useActions();
  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('settings.discreet')}
      subtitle={t('settings.discreetHint')}
      value={useSetting('discreet')}
      onChange={(discreet) => changeSettings({ discreet, isDiscreetAssumed: false })}
    />
  );
}

function OpenOffer({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslator();
  const { closeDiscreetOffer } = useActions();
  useAnnouncement(t('gifts.lockScreen'));
  // Leaving the screen also closes the offer.
  useEffect(() => closeDiscreetOffer, [closeDiscreetOffer]);

  return (
    <View style={style}>
      <RowGroup>
        <View aria-live="polite" style={styles.message}>
          <Text style={styles.text}>{t('gifts.lockScreen')}</Text>
          <IconButton icon="close" label={t('common.dismiss')} onPress={closeDiscreetOffer} />
        </View>
        <DiscreetSwitch />
      </RowGroup>
    </View>
  );
}

export function DiscreetOffer(props: Pick<ViewProps, 'style'>): ReactNode {
  const isOpen = useAppState((state) => state.isDiscreetOfferOpen);
  return isOpen && <OpenOffer {...props} />;
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  text: { flex: 1, paddingVertical: space.xs },
});
