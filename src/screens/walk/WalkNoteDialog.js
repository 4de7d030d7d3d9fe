import { walkNoteSchema } from '../../../functions/domain/schemas/walkNote.js';
import { saveWalkNote } from '../../api/walks.js';
import Dialog from '../../components/common/Dialog.js';
import FormField from '../../components/common/FormField.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { showToast } from '../../utils/toasts.js';

/** The walker's note to the owner. Closing the dialog keeps the text as a draft. */
function WalkNoteDialog({ booking, note, onClose }) {
  const { backend } = useServices();
  const form = useDraftForm({
    draftName: `walkNote:${booking.id}`,
    schema: walkNoteSchema,
    defaultValues: { note: note ?? '' },
    onSubmit: (values) => saveWalkNote(backend, { bookingId: booking.id, ...values }),
    onSuccess() {
      showToast('Note saved');
      onClose();
    },
  });
  return (
    <Dialog
      title="How was the walk?"
      confirmLabel="Save note"
      isPending={form.isPending}
      onCancel={onClose}
      onConfirm={form.submit}
    >
      <FormField
        form={form}
        name="note"
        label={`Note for ${booking.ownerName}`}
        placeholder="Mood, energy, anything they should know"
        multiline
        autoFocus
      />
    </Dialog>
  );
}

export default WalkNoteDialog;
