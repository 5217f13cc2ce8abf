import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { LIMITS } from '../shared/records/limits';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends FieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  return (
    <Field
      hideLabel
      role="searchbox"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={LIMITS.name}
      leading={<Icon of={Search} tone="smoke" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            look="bare"
            tone="smoke"
            className="-mr-3"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
