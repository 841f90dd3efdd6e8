import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { layout, radius, spacing } from '@/shared/theme';
import { PALETTES } from '@/shared/theme/palettes';

import { useDevSettings } from '../devSettings';
import { BillingSection } from './BillingSection';
import { DeviceSection } from './DeviceSection';
import { ServerSection } from './ServerSection';

/** A handle in the left margin, where the app has no controls, and the menu that it opens. */
export function DevMenu(): ReactElement | null {
  const menuVisible = useDevSettings((settings) => settings.menuVisible);
  const [isOpen, setIsOpen] = useState(false);
  if (!menuVisible) return null;

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={{ right: spacing.sm }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => setIsOpen(false)}
    >
      <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
        <Text variant="title">Dev menu</Text>
        <Button label="Close" variant="secondary" onPress={() => setIsOpen(false)} />
        <DeviceSection />
        <BillingSection />
        <ServerSection />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: spacing.sm,
    height: layout.rowHeight,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: '#80808066',
  },
  menu: { backgroundColor: PALETTES.light.background },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.sheetWidth,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
});
