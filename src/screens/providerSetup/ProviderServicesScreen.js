import { convertToMajor } from '../../../functions/domain/money.js';
import { SERVICE_KINDS } from '../../../functions/domain/pricing.js';
import { createServicesFormSchema } from '../../../functions/domain/schemas/providerProfile.js';
import { createContactDetailsValues } from '../../components/account/ContactDetailsFields.js';
import ServiceFields from '../../components/provider/ServiceFields.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import OwnProfileLoader from './OwnProfileLoader.js';
import ProfileSectionForm from './ProfileSectionForm.js';

function createDefaultValues({ services, serviceKinds }, homeDetails, currency) {
  const prices = Object.fromEntries(SERVICE_KINDS.map((kind) => [kind, '']));
  for (const { kind, priceMinor } of services) prices[kind] = String(convertToMajor(priceMinor, currency));
  return { kinds: serviceKinds, prices, homeDetails: createContactDetailsValues(homeDetails) };
}

function ProviderServicesScreen() {
  const { currency } = useServices().config;
  const { homeDetails } = useCurrentUser();
  return (
    <OwnProfileLoader>
      {(profile) => (
        <ProfileSectionForm
          draftName="providerServices"
          schema={createServicesFormSchema(currency)}
          defaultValues={createDefaultValues(profile, homeDetails, currency)}
        >
          {(form) => <ServiceFields form={form} currency={currency} />}
        </ProfileSectionForm>
      )}
    </OwnProfileLoader>
  );
}

export default ProviderServicesScreen;
