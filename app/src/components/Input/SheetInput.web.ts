// The sheet's own input calls a native-only method on blur.
export { TextInput as SheetInput } from 'react-native';
