import { Button, ButtonRow, Text } from '@/components';
import { useConnection } from '@/data';
import { RefusalText } from '@/features/sync';

interface Props {
  label: string;
  /** What the user must do first. */
  owed: string | undefined;
  isRunning: boolean;
  error: { message: string } | undefined;
  onApply: () => unknown;
  onCancel: () => void;
}

export function ApplyFooter({
  label,
  owed,
  isRunning,
  error,
  onApply,
  onCancel,
}: Props) {
  const obstacle = useConnection().offlineReason ?? owed;
  return (
    <>
      <RefusalText error={error} />
      {!!obstacle && (
        <Text variant="footnote" tone="secondary" align="center">
          {obstacle}
        </Text>
      )}
      <ButtonRow>
        <Button
          kind="secondary"
          label="Cancel"
          disabled={isRunning}
          onPress={onCancel}
        />
        <Button
          label={label}
          disabled={!!obstacle}
          loading={isRunning}
          onPress={onApply}
        />
      </ButtonRow>
    </>
  );
}
