import {
  codegenNativeComponent,
  type CodegenTypes,
  type ColorValue,
  type ViewProps,
} from 'react-native';

interface NativeProps extends ViewProps {
  fillColor: ColorValue;
  labelColor: ColorValue;
  onPasteText: CodegenTypes.DirectEventHandler<Readonly<{ text: string }>>;
}

export default codegenNativeComponent<NativeProps>('PasteButton', {
  excludedPlatforms: ['android'],
});
