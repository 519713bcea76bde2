import { TextInput } from 'react-native';

export function DatePicker({ onPick }) {
  return <TextInput aria-label="Calendar" onChangeText={onPick} />;
}
