import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/common/Button.js';
import ButtonRow from '../../components/common/ButtonRow.js';
import WalkNoteDialog from './WalkNoteDialog.js';

/** The walker's footer of Walk summary. A note needs the ended session, so it waits for the upload. */
function WalkerSummaryActions({ booking, walk }) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label={walk.note ? 'Edit note' : 'Add a note'}
          icon="pencil-outline"
          variant="outlined"
          isDisabled={walk.isUnsent}
          onPress={() => setIsEditing(true)}
        />
        <Button label="Done" onPress={() => navigation.popTo('Tabs')} />
      </ButtonRow>
      {isEditing && <WalkNoteDialog booking={booking} note={walk.note} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export default WalkerSummaryActions;
