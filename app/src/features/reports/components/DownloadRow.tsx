import { useState } from 'react';

import {
  type Endpoint,
  hasAccess,
  type ReportFormat,
} from '@dispensary/domain';

import { Button, ButtonRow, Row, Text } from '@/components';
import {
  type ArgsOf,
  type DownloadedFile,
  unwrap,
  useApiMutation,
  useConnection,
  useUser,
} from '@/data';
import { saveFile } from '@/modules/files';

const FORMATS = [
  { format: 'pdf', name: 'PDF' },
  { format: 'xlsx', name: 'Excel' },
] as const;

interface Props<E extends Endpoint> {
  label: string;
  endpoint: E & { response: 'file' };
  args: (format: ReportFormat) => ArgsOf<E>;
  disabled?: boolean;
}

/** Shares a record from a phone, or downloads it at a desk. */
export function DownloadRow<E extends Endpoint>({
  label,
  endpoint,
  args,
  disabled,
}: Props<E>) {
  const { offlineReason } = useConnection();
  const { run } = useApiMutation<E>(endpoint);
  const [preparing, setPreparing] = useState<ReportFormat>();
  const [problem, setProblem] = useState<string>();
  const obstacle = hasAccess(useUser(), endpoint.access)
    ? offlineReason
    : 'For managers';

  async function download(format: ReportFormat) {
    setPreparing(format);
    setProblem(undefined);
    try {
      await saveFile(unwrap(await run(args(format))) as DownloadedFile);
    } catch (error) {
      setProblem((error as Error).message);
    }
    setPreparing(undefined);
  }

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
              loading={preparing === format}
              disabled={disabled || Boolean(obstacle ?? preparing)}
              onPress={() => download(format)}
            />
          ))}
        </ButtonRow>
      }
    >
      {problem ? (
        <Text role="alert" variant="footnote" tone="danger">
          {problem}
        </Text>
      ) : undefined}
    </Row>
  );
}
