import { TextField } from '@/components';

export function CodeField() {
  return (
    <TextField
      name="code"
      label="Code"
      kind="code"
      placeholder="XXXX-XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}
