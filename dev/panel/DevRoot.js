import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../../App.js';
import { DevPanel } from './DevPanel.js';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WIDE_WINDOW_WIDTH = 700;

/** A wide window shows the app at a phone's size beside the panel; a phone gets a side tab. */
export function DevRoot({ controller }) {
  const isAppMounted = useStore(controller.store, (state) => state.isAppMounted);
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.phoneFrame : styles.fullScreen}>
        {isAppMounted && <App adapters={controller.adapters} />}
      </View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : styles.overlayPanel}>
          <DevPanel controller={controller} />
        </View>
      )}
      {!isWide && Platform.OS !== 'web' && (
        <Pressable role="button" style={styles.toggle} onPress={() => setIsPanelOpen(!isPanelOpen)}>
          <Text style={styles.toggleText}>Dev</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row' },
  wideRoot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
    backgroundColor: '#DCD7E8',
  },
  fullScreen: { flex: 1 },
  phoneFrame: {
    ...PHONE_SIZE,
    maxHeight: '100%',
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: 'white',
  },
  sidePanel: { width: 250, maxHeight: '100%' },
  overlayPanel: { position: 'absolute', inset: 0, padding: 56, backgroundColor: '#DCD7E8' },
  toggle: { position: 'absolute', right: 0, top: '45%', padding: 6, backgroundColor: '#1F1633' },
  toggleText: { color: 'white', fontSize: 11 },
});
