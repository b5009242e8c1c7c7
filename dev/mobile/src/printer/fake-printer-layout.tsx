import { Button } from '@bus/mobile/src/ui/button';
import { Chip } from '@bus/mobile/src/ui/choice-group';
import { Row } from '@bus/mobile/src/ui/layout';
import { Text } from '@bus/mobile/src/ui/text';
import { SPACING, useColors } from '@bus/mobile/src/ui/theme';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import {
  DevSettings,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { FakePrinterTransport, PrinterFaults } from './fake-printer-transport';
import { PaperView } from './paper-view';

const MIN_DOCKED_WINDOW_WIDTH = 1100;
const PANEL_WIDTH = 448;

const FAULT_CONTROLS: { name: keyof PrinterFaults; label: string }[] = [
  { name: 'isSwitchedOff', label: 'Switched off' },
  { name: 'isOutOfPaper', label: 'No paper' },
  { name: 'isPaperLow', label: 'Paper low' },
  { name: 'isWriteFailing', label: 'Write fails' },
  { name: 'isStalled', label: 'Stalled' },
  { name: 'isBluetoothOff', label: 'Bluetooth off' },
  { name: 'isPermissionDenied', label: 'Permission denied' },
];

function Panel({ transport, onClose }: { transport: FakePrinterTransport; onClose?: () => void }): ReactNode {
  const colors = useColors();
  const { faults, writes } = useSyncExternalStore(transport.subscribe, transport.getState);
  return (
    <ScrollView
      style={{ backgroundColor: colors.divider }}
      contentContainerStyle={styles.content}
      contentInsetAdjustmentBehavior="always"
    >
      <Row>
        <Text variant="heading" isFlexible>
          Fake printer
        </Text>
        {onClose && <Button variant="tinted" label="Close panel" onPress={onClose} />}
      </Row>
      <Row canWrap>
        {FAULT_CONTROLS.map(({ name, label }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            isSelected={faults[name]}
            onPress={() => transport.setFaults({ [name]: !faults[name] })}
          />
        ))}
      </Row>
      {writes.length === 0 && <Text>Printed paper appears here, newest first.</Text>}
      {writes.map((write, index) => <PaperView key={index} write={write} />).reverse()}
    </ScrollView>
  );
}

/** Alt+P in a browser, and an item of the developer menu on a phone. Returns a function that unregisters. */
function registerShortcut(openPanel: () => void): (() => void) | undefined {
  if (Platform.OS !== 'web') return void DevSettings.addMenuItem('Fake printer', openPanel);
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.altKey && event.code === 'KeyP') openPanel();
  };
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
}

/** The panel is beside `children` in a wide window. Otherwise it renders nothing until its shortcut opens it. */
export function FakePrinterLayout({
  transport,
  children,
}: {
  transport: FakePrinterTransport;
  children: ReactNode;
}): ReactNode {
  const isDocked = useWindowDimensions().width >= MIN_DOCKED_WINDOW_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => registerShortcut(() => setIsOpen(true)), []);
  return (
    <View style={styles.window}>
      <View style={styles.app}>{children}</View>
      {isDocked && (
        <View style={styles.dock}>
          <Panel transport={transport} />
        </View>
      )}
      {isOpen && (
        <Modal onRequestClose={() => setIsOpen(false)}>
          <Panel transport={transport} onClose={() => setIsOpen(false)} />
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  app: { flex: 1 },
  dock: { width: PANEL_WIDTH },
  content: {
    width: '100%',
    maxWidth: PANEL_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
