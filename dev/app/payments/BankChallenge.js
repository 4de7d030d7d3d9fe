import Button from '../../../src/components/common/Button.js';
import Dialog from '../../../src/components/common/Dialog.js';

/** Stands in for a bank's 3-D Secure sheet. `onClose` receives 'approve', 'fail' or null. */
function BankChallenge({ onClose }) {
  return (
    <Dialog
      title="3-D Secure test"
      message="On a phone, the bank would now ask you to confirm this payment."
      confirmLabel="Approve"
      onCancel={() => onClose(null)}
      onConfirm={() => onClose('approve')}
    >
      <Button label="Fail the check" variant="dangerText" onPress={() => onClose('fail')} />
    </Dialog>
  );
}

export default BankChallenge;
