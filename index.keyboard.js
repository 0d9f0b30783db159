import { AppRegistry } from 'react-native';
import { createKeyboardRoot } from './src/keyboard/createKeyboardRoot';
import { createKeyboardServices } from './src/native/keyboard/createKeyboardServices';

const KeyboardRoot = createKeyboardRoot(createKeyboardServices());

AppRegistry.registerComponent('TuiqiaoKeyboard', () => KeyboardRoot);
