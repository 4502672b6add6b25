import { useState } from 'react';

import { hasAccess, type ReportFormat } from '@dispensary/domain';

import { Button, ButtonRow, Row } from '@/components';
import { type ArgsOf, useConnection, useUser } from '@/data';

import { type FileEndpoint, useFileDownload } from '../hooks/useFileDownload';

const FORMATS = [
  { format: 'pdf', name: 'PDF' },
  { format: 'xlsx', name: 'Excel' },
] as const;

interface Props<E extends FileEndpoint> {
  label: string;
  endpoint: E;
  args: (format: ReportFormat) => ArgsOf<E>;
  disabled?: boolean;
}

/** Shares a record from a phone, or downloads it at a desk. */
export function DownloadRow<E extends FileEndpoint>({
  label,
  endpoint,
  args,
  disabled,
}: Props<E>) {
  const { offlineReason } = useConnection();
  const { download, isRunning } = useFileDownload(endpoint);
  const [chosen, setChosen] = useState<ReportFormat>();
  const obstacle = hasAccess(useUser(), endpoint.access)
    ? offlineReason
    : 'For managers';

  return (
    <Row
      label={label}
      detail={obstacle}
      trailing={
        <ButtonRow>
          {FORMATS.map(({ format, name }) => (
            <Button
              key={format}
              kind="secondary"
              size="small"
              label={name}
              accessibilityLabel={`${label} as ${name}`}
              loading={isRunning && chosen === format}
              disabled={disabled || isRunning || Boolean(obstacle)}
              onPress={() => {
                setChosen(format);
                void download(args(format));
              }}
            />
          ))}
        </ButtonRow>
      }
    />
  );
}
