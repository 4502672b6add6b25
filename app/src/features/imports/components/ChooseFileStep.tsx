import type { ReactNode } from 'react';

import {
  api,
  countOf,
  type FileKind,
  formatMegabytes,
  MAX_FILE_BYTES,
  MAX_FILE_ROWS,
} from '@dispensary/domain';

import {
  Banner,
  Cell,
  EmptyState,
  Group,
  ProgressBar,
  Row,
  Screen,
  Spinner,
  Text,
} from '@/components';
import { useConnection, useLocation } from '@/data';
import { useFileDownload } from '@/features/reports/hooks/useFileDownload';

const WORDING = {
  stock: {
    screen: 'Import',
    icon: 'import',
    title: 'Load the store’s stock',
    message:
      'Export the Active tab of Packages in Metrc, or inventory by package from your point of sale. You see what would change before anything does.',
  },
  sales: {
    screen: 'Sales file',
    icon: 'sale',
    title: 'Bring the book up to date',
    message:
      'Export sales by line item, with each line’s package tag and time. A sale that is already here is never counted twice.',
  },
} as const;

const LIMITS = `CSV, TSV or .xlsx, up to ${formatMegabytes(MAX_FILE_BYTES)} and ${countOf(MAX_FILE_ROWS, 'row')}.`;

function Progress({ progress }: { progress: number }) {
  const isSent = progress >= 1;
  return (
    <Cell>
      <Spinner />
      <Text align="center" role="status">
        {isSent
          ? 'Reading the rows and comparing them with the book…'
          : `Sending the file… ${Math.floor(progress * 100)}%`}
      </Text>
      <ProgressBar label="Sent so far" value={progress} />
    </Cell>
  );
}

interface Props {
  kind: FileKind;
  upload: { isRunning: boolean; progress: number };
  error: { message: string } | undefined;
  onChoose: () => void;
  children?: ReactNode;
}

export function ChooseFileStep({
  kind,
  upload,
  error,
  onChoose,
  children,
}: Props) {
  const { screen, ...invitation } = WORDING[kind];
  const { online, offlineReason } = useConnection();
  const template = useFileDownload(api.getFileTemplate);
  return (
    <Screen title={screen} subtitle={useLocation().name}>
      {error && (
        <Banner
          tone="danger"
          title="Nothing was loaded"
          message={error.message}
        />
      )}
      <Group footer={offlineReason ?? LIMITS}>
        {upload.isRunning ? (
          <Progress progress={upload.progress} />
        ) : (
          <EmptyState
            {...invitation}
            action={{
              label: 'Choose file',
              disabled: !online,
              onPress: onChoose,
            }}
          />
        )}
      </Group>
      <Group
        footer={
          kind === 'stock'
            ? 'Metrc, T3, Dutchie, Flowhub, Treez and Cova exports need no template. For any other, you match the columns once.'
            : 'For your own export, you match the columns once.'
        }
      >
        <Row
          kind="action"
          icon="download"
          label="Get the template"
          disabled={!online || template.isRunning}
          onPress={() => template.download({ query: { kind } })}
        />
      </Group>
      {children}
    </Screen>
  );
}
