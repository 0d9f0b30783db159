import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardServices } from '../services/Services';
import { createKeyboardRuntime } from './createKeyboardRuntime';
import { Keyboard } from './Keyboard';
import { KeyboardProvider } from './KeyboardProvider';

/** The runtime is created outside React, so that it outlives a remount of the root view. */
export function createKeyboardRoot(services: KeyboardServices): ComponentType {
  const runtime = createKeyboardRuntime(services);
  return function KeyboardRoot() {
    return (
      <KeyboardProvider runtime={runtime}>
        <View style={styles.root}>
          <Keyboard />
        </View>
      </KeyboardProvider>
    );
  };
}

const styles = StyleSheet.create({
  // The host's height follows the content's a frame later; anchored at the bottom, the keys stay under the finger.
  root: { flex: 1, justifyContent: 'flex-end' },
});
