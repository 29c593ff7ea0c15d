import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import type { Unsubscribe } from '../../services/subscription';

type CloseHandler = () => void;

interface DialogRegistry {
  register: (close: CloseHandler) => Unsubscribe;
  closeAll: () => void;
}

const RegistryContext = createContext<DialogRegistry>({
  register: () => () => undefined,
  closeAll: () => undefined,
});

function createRegistry(onCountChange: (openCount: number) => void): DialogRegistry {
  const closeHandlers = new Set<CloseHandler>();
  return {
    closeAll: () => closeHandlers.forEach((close) => close()),
    register(close) {
      onCountChange(closeHandlers.add(close).size);
      return () => {
        closeHandlers.delete(close);
        onCountChange(closeHandlers.size);
      };
    },
  };
}

/** TalkBack, unlike VoiceOver, reads what lies behind a dialog unless that is hidden from it. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const [openCount, setOpenCount] = useState(0);
  const [registry] = useState(() => createRegistry(setOpenCount));
  return (
    <View
      collapsable={false}
      importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
      style={[styles.host, { backgroundColor: colors.background }]}
    >
      <RegistryContext value={registry}>{children}</RegistryContext>
    </View>
  );
}

/** Registers the calling component as an open dialog for as long as it is mounted. */
export function useDialogRegistration(onClose: CloseHandler): void {
  const { register } = use(RegistryContext);
  const close = useEffectEvent(onClose);
  useEffect(() => register(() => close()), [register]);
}

export const useCloseAllDialogs = (): (() => void) => use(RegistryContext).closeAll;

const styles = StyleSheet.create({ host: { flex: 1 } });
