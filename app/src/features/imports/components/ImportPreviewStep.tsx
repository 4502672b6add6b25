import { useState } from 'react';

import {
  api,
  countOf,
  type ImportChoices,
  type ImportPreview,
} from '@dispensary/domain';

import { Banner, confirm, Screen, SwitchRow } from '@/components';
import { useApiMutation, useUser } from '@/data';
import { formatDateTime } from '@/format';
import { replace } from '@/navigation';

import { ApplyFooter } from './ApplyFooter';
import { ColumnsGroup } from './ColumnsGroup';
import { ExportTimeGroup } from './ExportTimeGroup';
import {
  DifferencesGroup,
  OtherFindings,
  SummaryTiles,
} from './ImportFindings';
import { ImportQuestions } from './ImportQuestions';
import { AGREE_TO_LEAVE_OUT, ProblemsGroup } from './ProblemsGroup';
import type { PreviewStepProps } from './UploadSteps';

export function ImportPreviewStep({
  preview,
  onPreview,
  onChangeColumns,
  onCancel,
}: PreviewStepProps<ImportPreview>) {
  const { summary } = preview;
  const params = { id: preview.id };
  const isApprover = useUser().canApproveDiscrepancies;
  const revision = useApiMutation(api.reviseImport, { bulk: true });
  const application = useApiMutation(api.applyImport, { bulk: true });
  const [leaveOutProblems, setLeaveOutProblems] = useState(false);
  const [takesFileFigures, setTakesFileFigures] = useState(isApprover);
  const [isEditingTime, setIsEditingTime] = useState(false);
  const isRunning = revision.isRunning || application.isRunning;

  async function revise(body: ImportChoices) {
    const result = await revision.run({ params, body });
    if (result.error) return;
    setIsEditingTime(false);
    onPreview(result.data);
  }

  async function apply() {
    const changes = takesFileFigures ? summary.differences.count : 0;
    const confirmed = await confirm({
      title: `Import as of ${formatDateTime(preview.exportedAt)}?`,
      message: `This adds ${countOf(summary.newPackages.count, 'package')} and changes ${countOf(changes, 'quantity', 'quantities')}. If the file was exported at another time, set that first.`,
      confirmLabel: 'Import',
    });
    if (!confirmed) return;
    const { error } = await application.run({
      params,
      body: { leaveOutProblems, acceptChanges: changes > 0 },
    });
    if (!error) replace('ImportResult', { importId: preview.id });
    // The book has changed since the preview, and there is something new to decide.
    else if (error.status === 409) await revise({});
  }

  function owed() {
    if (isEditingTime) return 'Set the time of the export.';
    if (summary.problems.count > 0 && !leaveOutProblems)
      return AGREE_TO_LEAVE_OUT;
    if (summary.adjusted.count > 0 && !preview.sourceHas)
      return 'Say which adjustments the file includes.';
    if (summary.alsoCounted.count > 0 && takesFileFigures && !preview.moved)
      return 'Say whether stock moved before its count.';
    return undefined;
  }

  return (
    <Screen
      title="Preview"
      subtitle={`${preview.layout} · ${countOf(preview.rowCount, 'row')}`}
      footer={
        <ApplyFooter
          label="Import"
          owed={owed()}
          isRunning={isRunning}
          error={revision.error ?? application.error}
          onApply={apply}
          onCancel={onCancel}
        />
      }
    >
      {preview.notes.map(note => (
        <Banner key={note} tone="warning" message={note} />
      ))}
      <SummaryTiles summary={summary} />
      <ExportTimeGroup
        preview={preview}
        isEditing={isEditingTime}
        onEditing={setIsEditingTime}
        onChange={exportedAt => revise({ exportedAt })}
      />
      <ProblemsGroup
        problems={summary.problems}
        agreement={{ value: leaveOutProblems, onChange: setLeaveOutProblems }}
      />
      <ImportQuestions
        preview={preview}
        disabled={isRunning}
        onAnswer={revise}
      />
      <DifferencesGroup summary={summary} accepted={takesFileFigures}>
        <SwitchRow
          icon="approval"
          iconTone="warning"
          label="Take the file’s figures"
          detail={
            isApprover
              ? 'As movements at the time of the export'
              : 'Only an approver can accept these'
          }
          disabled={!isApprover}
          value={takesFileFigures}
          onChange={setTakesFileFigures}
        />
      </DifferencesGroup>
      <OtherFindings summary={summary} />
      <ColumnsGroup columns={preview.columns} onChange={onChangeColumns} />
    </Screen>
  );
}
