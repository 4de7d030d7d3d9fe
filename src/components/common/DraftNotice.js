import Button from './Button.js';
import Notice from './Notice.js';

/** Offers to restart a `useDraftForm` form that resumed from a saved draft. */
function DraftNotice({ form }) {
  if (!form.isRestored) return null;
  return (
    <Notice message="We kept what you entered last time. Carry on, or start over.">
      <Button label="Start over" variant="outlined" onPress={form.discardDraft} />
    </Notice>
  );
}

export default DraftNotice;
