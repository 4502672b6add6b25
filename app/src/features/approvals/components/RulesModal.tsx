import { useMemo } from 'react';

import {
  api,
  type ApprovalRules,
  editFor,
  type Location,
  locationRulesSchema,
  MAX_BATCH,
  REASON_LABELS,
  reasonSchema,
  RULE_SENTENCES,
  type RuleName,
  rulesAt,
  unique,
} from '@dispensary/domain';

import {
  CheckListField,
  FormModal,
  Group,
  QuantityField,
  Row,
  SwitchField,
  toast,
} from '@/components';
import { unwrap, useApiMutation, useApiQuery } from '@/data';

import { RulesPreview } from './RulesPreview';

const REASONS = reasonSchema.options.map(value => ({
  value,
  label: REASON_LABELS[value],
}));
const AMOUNT = 'units or g';

const rule = (name: RuleName) => ({ name, label: RULE_SENTENCES[name].lead });

const Limit = ({
  name,
  suffix = AMOUNT,
}: {
  name: RuleName;
  suffix?: string;
}) => <QuantityField {...rule(name)} suffix={suffix} placeholder="Off" />;

interface RulesModalProps {
  saved: ApprovalRules;
  /** Null edits the organization's rules. */
  location: Location | null;
  onClose: () => void;
}

export function RulesModal({ saved, location, onClose }: RulesModalProps) {
  const { run } = useApiMutation(api.updateApprovalRules);
  const locationId = location?.id ?? null;
  const products = useApiQuery(api.listProducts, {
    query: { limit: MAX_BATCH },
  }).data?.items;
  const initialValues = rulesAt(saved, locationId);
  const { heldCategories } = initialValues;
  const categories = useMemo(
    () =>
      unique([
        ...heldCategories,
        ...(products ?? []).map(product => product.category),
      ])
        .filter(Boolean)
        .sort()
        .map(value => ({ value, label: value })),
    [heldCategories, products],
  );

  return (
    <FormModal
      title={`Rules for ${location?.name ?? 'all locations'}`}
      schema={locationRulesSchema}
      initialValues={initialValues}
      onClose={onClose}
      footer={<RulesPreview saved={saved} locationId={locationId} />}
      onSubmit={async wanted => {
        unwrap(await run({ body: editFor(saved, locationId, wanted) }));
        toast('Rules saved', { tone: 'success' });
        onClose();
      }}
    >
      {form => (
        <>
          {location && (
            <Group footer="A rule that you leave the same as the organization’s goes on following it.">
              <Row
                kind="action"
                label="Use the organization’s rules"
                onPress={() => form.setValues(rulesAt(saved, null))}
              />
            </Group>
          )}
          <Group
            caption="Approve automatically"
            footer="Anything larger waits for an approver. A rule never pushes to the regulator."
          >
            {!location && (
              <QuantityField {...rule('autoApproveUnits')} suffix={AMOUNT} />
            )}
            <Limit name="gramLimit" suffix="g" />
          </Group>
          <Group
            caption="Holds"
            footer="A held difference waits for an approver, however small. A cost limit also holds packages without a cost. The totals add up what was approved automatically."
          >
            <Limit name="percentLimit" suffix="%" />
            <Limit name="costLimit" suffix="dollars" />
            <Limit name="packageTotalLimit" />
            <Limit name="counterTotalLimit" />
            <SwitchField {...rule('holdMissing')} />
          </Group>
          <Group caption={RULE_SENTENCES.heldReasons.lead}>
            <CheckListField {...rule('heldReasons')} options={REASONS} />
          </Group>
          <Group caption="Who approves">
            <SwitchField {...rule('noSelfApproval')} />
            <Limit name="secondApproverAbove" />
          </Group>
          <Group
            caption="Notices"
            footer="Theft always raises an alert. Set these to what your licence requires: the app knows no state’s law."
          >
            <Limit name="significantUnits" />
            <Limit name="significantCost" suffix="dollars" />
            <QuantityField
              {...rule('noticeHours')}
              unit="each"
              suffix="hours"
            />
          </Group>
          {!location && (
            <Group footer="When it is required, a person’s approval also queues the push.">
              <SwitchField {...rule('pushRequired')} />
            </Group>
          )}
          {categories.length > 0 && (
            <Group caption={RULE_SENTENCES.heldCategories.lead}>
              <CheckListField
                {...rule('heldCategories')}
                options={categories}
              />
            </Group>
          )}
        </>
      )}
    </FormModal>
  );
}
