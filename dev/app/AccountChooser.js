import { useState } from 'react';
import * as z from 'zod';
import Avatar from '../../src/components/common/Avatar.js';
import Dialog from '../../src/components/common/Dialog.js';
import ListRow from '../../src/components/common/ListRow.js';
import TextField from '../../src/components/common/TextField.js';
import { LOGINS } from '../seed/logins.js';

const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

/** Stands in for Google's account sheet. `onClose` receives an email address, or null. */
function AccountChooser({ onClose }) {
  const [emailText, setEmailText] = useState('');
  const [error, setError] = useState();

  function handleConfirm() {
    const result = emailSchema.safeParse(emailText);
    if (result.success) onClose(result.data);
    else setError('Enter an email address, such as new@example.com.');
  }

  return (
    <Dialog
      title="Choose a test account"
      confirmLabel="Sign in"
      onCancel={() => onClose(null)}
      onConfirm={handleConfirm}
    >
      {Object.values(LOGINS).map(({ email, displayName, description }) => (
        <ListRow
          key={email}
          leading={<Avatar name={displayName} size={40} />}
          title={displayName}
          description={description}
          onPress={() => onClose(email)}
        />
      ))}
      <TextField
        label="Another email address"
        hint="A new address starts an empty account."
        inputMode="email"
        autoCapitalize="none"
        value={emailText}
        error={error}
        onChange={setEmailText}
        onSubmitEditing={handleConfirm}
      />
    </Dialog>
  );
}

export default AccountChooser;
