import { useStrings } from '../hooks/useStrings';
import { componentStrings } from '../localization/componentStrings';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField({
  value,
  placeholder,
  onChangeText,
}: SearchFieldProps) {
  const strings = useStrings(componentStrings);
  return (
    <InputBox
      isOnPage
      icon="search"
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            tone="secondary"
            label={strings.clearSearch}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
