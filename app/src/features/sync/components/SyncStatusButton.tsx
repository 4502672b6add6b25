import { IconButton } from '@/components';
import { navigate } from '@/navigation';

import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncStatusButton() {
  const { label, icon, tone } = useSyncSummary();
  return (
    <IconButton
      icon={icon}
      // One colour while all is well, so that each scan does not flash the header.
      tone={tone === 'success' ? 'accent' : tone}
      label={`Sync: ${label}`}
      onPress={() => navigate('SyncStatus')}
    />
  );
}
