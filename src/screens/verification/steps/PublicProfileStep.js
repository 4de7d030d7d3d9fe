import AppText from '../../../components/common/AppText.js';
import FormField from '../../../components/common/FormField.js';
import Icon from '../../../components/common/Icon.js';
import DraftPhotoField from './DraftPhotoField.js';

function PublicProfileStep({ form, photos, onBusyChange }) {
  return (
    <>
      <AppText color="textSecondary">
        We check these against your ID, so changing them later takes a new review.
      </AppText>
      <FormField
        form={form}
        name="publicName"
        label="Public name"
        hint="The name you go by."
        autoCapitalize="words"
      />
      <DraftPhotoField
        isCompact
        form={form}
        photos={photos}
        photoName="publicPhoto"
        cameraType="front"
        label="Public photo (optional)"
        hint="A clear photo of your face helps owners recognize you."
        placeholder={<Icon name="account-outline" size={40} />}
        onBusyChange={onBusyChange}
      />
    </>
  );
}

export default PublicProfileStep;
