import { useWatch } from 'react-hook-form';
import Card from '../../../components/common/Card.js';
import IconText from '../../../components/common/IconText.js';
import FramingGuide from '../../../components/verification/FramingGuide.js';
import DraftPhotoField from './DraftPhotoField.js';

const FIELD_PROPS = {
  idImage: { label: 'Driver’s license, passport or ID card', cameraType: 'back' },
  selfie: { label: 'Your face, taken now', cameraType: 'front', isCameraOnly: true },
};

const TIPS = {
  idImage: {
    'crop-free': 'Lay it flat and show all four corners.',
    'white-balance-sunny': 'Use bright light, without flash or glare.',
    'text-recognition': 'Check that every word is sharp.',
  },
  selfie: {
    'face-recognition': 'Look straight at the camera, at arm’s length.',
    'white-balance-sunny': 'Face a window or a lamp.',
    sunglasses: 'Take off sunglasses and anything that hides your face.',
  },
};

/** The step for the ID's front or the selfie; `stepName` is also the photo's name. */
function IdentityPhotoStep({ form, photos, stepName, onBusyChange }) {
  const photo = useWatch({ control: form.control, name: stepName });
  return (
    <>
      <DraftPhotoField
        form={form}
        photos={photos}
        photoName={stepName}
        placeholder={
          photo ? (
            <IconText icon="lock-outline">Saved. Only our staff can see it.</IconText>
          ) : (
            <FramingGuide photoName={stepName} />
          )
        }
        onBusyChange={onBusyChange}
        {...FIELD_PROPS[stepName]}
      />
      <Card>
        {Object.entries(TIPS[stepName]).map(([icon, tip]) => (
          <IconText key={icon} icon={icon}>
            {tip}
          </IconText>
        ))}
      </Card>
    </>
  );
}

export default IdentityPhotoStep;
