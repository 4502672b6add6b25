import { useState } from 'react';

import type { NewAudit } from '@dispensary/domain';

import { Button, type ButtonProps } from '@/components';
import { navigate } from '@/navigation';

import { attempt } from '../attempt';
import { useStartAudit } from '../hooks/useStartAudit';

type Props = Omit<ButtonProps, 'onPress'> & {
  audit: Pick<NewAudit, 'packageIds' | 'cycle' | 'blind'>;
};

export function StartAuditButton({ audit, ...button }: Props) {
  const startAudit = useStartAudit();
  const [isStarting, setIsStarting] = useState(false);

  async function start() {
    setIsStarting(true);
    const auditId = await attempt(startAudit(audit));
    setIsStarting(false);
    if (auditId) navigate('ScanAudit', { auditId });
  }
  return <Button {...button} loading={isStarting} onPress={start} />;
}
