import { useFormikContext } from 'formik';

import { confirm, Group, Row, toast } from '@/components';
import type { Result } from '@/data';
import { goBack } from '@/navigation';

interface ActivationGroupProps {
  name: string;
  active: boolean;
  /** What deactivating does, and what it keeps. */
  consequence: string;
  save: (changes: { active: boolean }) => Promise<Result<unknown>>;
}

/** The last group of an edit form. Records are deactivated, never deleted. */
export function ActivationGroup({
  name,
  active,
  consequence,
  save,
}: ActivationGroupProps) {
  const { dirty, setStatus } = useFormikContext();

  async function toggle() {
    const agreed =
      !active ||
      (await confirm({
        title: `Deactivate ${name}?`,
        message: consequence,
        confirmLabel: 'Deactivate',
        destructive: true,
      }));
    if (!agreed) return;
    const { error } = await save({ active: !active });
    setStatus(error?.message);
    if (error) return;
    toast(`${name} ${active ? 'deactivated' : 'reactivated'}`, {
      tone: 'success',
    });
    if (!dirty) goBack();
  }

  return (
    <Group>
      <Row
        label={active ? 'Deactivate' : 'Reactivate'}
        kind={active ? 'destructive' : 'action'}
        onPress={toggle}
      />
    </Group>
  );
}
