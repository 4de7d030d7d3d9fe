import { useController } from 'react-hook-form';
import { rejectionSchema, revocationSchema } from '../../../functions/domain/schemas/verification.js';
import { decideSubmission, revokeApproval } from '../../api/verification.js';
import ChoiceField from '../../components/common/ChoiceField.js';
import Dialog from '../../components/common/Dialog.js';
import Field from '../../components/common/Field.js';
import FormField from '../../components/common/FormField.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { showToast } from '../../utils/toasts.js';
import { REASON_LABELS } from '../../utils/verificationLabels.js';

const ACTIONS = {
  reject: {
    label: 'Reject',
    resultLabel: 'Rejected',
    schema: rejectionSchema,
    sendDecision: (backend, input) => decideSubmission(backend, { ...input, status: 'rejected' }),
  },
  revoke: {
    label: 'Revoke',
    resultLabel: 'Revoked',
    message:
      'They leave search at once. Their open bookings are canceled, and the owners are told and not charged. Care in progress can finish.',
    schema: revocationSchema,
    sendDecision: revokeApproval,
  },
};

/** Asks for the reason and an optional note, then performs `action`: 'reject' or 'revoke'. */
function ReasonDialog({ action, submission, onCancel, onSuccess }) {
  const { backend } = useServices();
  const { label, resultLabel, message, schema, sendDecision } = ACTIONS[action];
  const form = useDraftForm({
    draftName: `${action}:${submission.id}`,
    schema,
    defaultValues: { reason: null, staffNote: '' },
    onSubmit: (values) => sendDecision(backend, { ...values, submissionId: submission.id }),
    onSuccess() {
      showToast(`${resultLabel} ${submission.publicName}`);
      onSuccess();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  const options = schema.shape.reason.options.map((value) => {
    const { name, explanation, advice } = REASON_LABELS[value];
    return {
      value,
      label: name,
      description: value === field.value && `They’ll read: “${explanation} ${advice}”`,
    };
  });

  return (
    <Dialog
      isDestructive
      title={`${label} ${submission.publicName}?`}
      message={message}
      confirmLabel={label}
      isPending={form.isPending}
      onCancel={onCancel}
      onConfirm={form.submit}
    >
      {/* The error goes above the list, whose end may be scrolled out of view. */}
      {fieldState.error && <Field error={fieldState.error.message} />}
      <ChoiceField label="Reason" options={options} value={field.value} onChange={field.onChange} />
      <FormField
        form={form}
        name="staffNote"
        label="Note (optional)"
        hint="Only verifiers see this."
        multiline
      />
    </Dialog>
  );
}

export default ReasonDialog;
