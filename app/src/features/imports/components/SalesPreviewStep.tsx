import { useState } from 'react';

import { api, countOf, type SalesFile } from '@dispensary/domain';

import {
  Banner,
  Button,
  ButtonRow,
  Group,
  Row,
  Screen,
  Tile,
  TileGrid,
} from '@/components';
import { useApiMutation, useLocation } from '@/data';
import { formatDateTime } from '@/format';
import { goBack, replace } from '@/navigation';

import { ApplyFooter } from './ApplyFooter';
import { ColumnsGroup } from './ColumnsGroup';
import { ListedGroup } from './ListedGroup';
import {
  AGREE_TO_LEAVE_OUT,
  ProblemsGroup,
  renderProblem,
} from './ProblemsGroup';
import type { PreviewStepProps } from './UploadSteps';

export function SalesPreviewStep({
  request: { query, body },
  preview: file,
  onPreview,
  onChangeColumns,
  onCancel,
}: PreviewStepProps<SalesFile>) {
  const { timeZone } = useLocation();
  const { run, isRunning, error } = useApiMutation(api.uploadSalesFile);
  const [leaveOut, setLeaveOut] = useState(false);
  const { needsAttention, problems } = file;
  const isPreview = file.status === 'preview';

  async function record() {
    const result = await run({
      query: { ...query, apply: 'true', leaveOutProblems: String(leaveOut) },
      body,
    });
    if (!result.error) onPreview(result.data);
  }

  const footer = isPreview ? (
    <ApplyFooter
      label="Record sales"
      owed={problems.count > 0 && !leaveOut ? AGREE_TO_LEAVE_OUT : undefined}
      isRunning={isRunning}
      error={error}
      onApply={record}
      onCancel={onCancel}
    />
  ) : (
    <ButtonRow>
      {needsAttention.count > 0 && (
        <Button
          kind="secondary"
          label="Needs attention"
          onPress={() => replace('NeedsAttention')}
        />
      )}
      <Button label="Done" onPress={goBack} />
    </ButtonRow>
  );

  return (
    <Screen
      title={isPreview ? 'Preview' : 'Sales recorded'}
      subtitle={`${query.filename} · ${countOf(file.rowCount, 'row')}`}
      footer={footer}
    >
      {file.notes.map(note => (
        <Banner key={note} tone="warning" message={note} />
      ))}
      <TileGrid>
        <Tile
          label={isPreview ? 'To apply' : 'Applied'}
          icon="sale"
          count={file.applied}
        />
        <Tile
          label="Already here"
          icon="done"
          tone="success"
          count={file.repeated + file.included}
        />
        <Tile
          label="Need attention"
          icon="warning"
          tone={needsAttention.count > 0 ? 'warning' : 'secondary'}
          count={needsAttention.count}
        />
        <Tile
          label="Unusable rows"
          icon="alert"
          tone={problems.count > 0 ? 'danger' : 'secondary'}
          count={problems.count}
        />
      </TileGrid>
      <Group
        caption="Period"
        footer={`Times without a zone were read as ${timeZone}.`}
      >
        <Row label="First" value={formatDateTime(file.from)} />
        <Row label="Last" value={formatDateTime(file.to)} />
      </Group>
      <ProblemsGroup
        problems={problems}
        agreement={
          isPreview ? { value: leaveOut, onChange: setLeaveOut } : undefined
        }
      />
      <ListedGroup
        caption="Need attention"
        footer="These are kept, to be applied later or dismissed."
        list={needsAttention}
        renderRow={renderProblem}
      />
      {isPreview && (
        <ColumnsGroup columns={file.columns} onChange={onChangeColumns} />
      )}
    </Screen>
  );
}
