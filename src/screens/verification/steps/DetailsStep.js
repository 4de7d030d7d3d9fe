import { MINIMUM_AGE_YEARS } from '../../../../functions/domain/verification.js';
import FormField from '../../../components/common/FormField.js';
import DatePartsField from '../../../components/verification/DatePartsField.js';

// The list starts below the minimum age, so that a teenager is told why instead of picking a false year.
const YOUNGEST_LISTED_AGE_YEARS = 13;
const OLDEST_LISTED_AGE_YEARS = 100;
const MAX_ID_VALIDITY_YEARS = 50;

function DetailsStep({ form }) {
  const currentYear = new Date().getFullYear();
  return (
    <>
      <FormField
        form={form}
        name="legalName"
        label="Legal name"
        hint="Exactly as it appears on your ID."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="birthDate"
        component={DatePartsField}
        label="Date of birth"
        hint={`Providers are ${MINIMUM_AGE_YEARS} or over.`}
        firstYear={currentYear - YOUNGEST_LISTED_AGE_YEARS}
        lastYear={currentYear - OLDEST_LISTED_AGE_YEARS}
      />
      <FormField
        form={form}
        name="idExpiryDate"
        component={DatePartsField}
        label="ID expiration date"
        firstYear={currentYear}
        lastYear={currentYear + MAX_ID_VALIDITY_YEARS}
      />
    </>
  );
}

export default DetailsStep;
