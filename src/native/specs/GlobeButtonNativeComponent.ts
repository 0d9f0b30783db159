import { codegenNativeComponent, type ViewProps } from 'react-native';

interface NativeProps extends ViewProps {
  label: string;
}

export default codegenNativeComponent<NativeProps>('GlobeButton', {
  excludedPlatforms: ['android'],
});
