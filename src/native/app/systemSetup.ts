import { AppState, Keyboard, Linking, Platform } from 'react-native';
import type { SystemSetup } from '../../services/SystemSetup';
import NativeSystemSetup from '../specs/NativeSystemSetup';

export const systemSetup: SystemSetup = {
  getStatus: () => NativeSystemSetup.getStatus(),
  openKeyboardSettings: () => NativeSystemSetup.openKeyboardSettings(),
  openAppSettings: () => Linking.openSettings(),
  showKeyboardPicker: () => NativeSystemSetup.showKeyboardPicker(),
  subscribeToChange(listener) {
    const subscriptions = [
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      }),
      // Android's picker takes the window focus only. iOS announces each keyboard that it switches to.
      Platform.OS === 'android'
        ? AppState.addEventListener('focus', () => listener())
        : Keyboard.addListener('keyboardDidShow', () => listener()),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
