import { getCountries } from 'libphonenumber-js/min';
import { useForm } from 'react-hook-form';
import { ALL_COUNTRIES, useCountryFilter } from '../../context/CountryFilterContext.js';
import { useCountries } from '../../hooks/useCountries.js';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { parsePayment } from '../../utils/amounts.js';
import { sortCountries } from '../../utils/countries.js';
import { Checkbox } from '../common/Checkbox.js';
import { CountryOptions } from '../common/CountryOptions.js';
import { Field } from '../common/Field.js';
import { FormDialog } from '../common/FormDialog.js';
import { QueryView } from '../common/QueryView.js';
import { PaymentFields } from './PaymentFields.js';

const NEW_COUNTRY = { code: '', open: false, currency: '', baseAmount: '', bonusAmount: '' };
const SUPPORTED_COUNTRIES = sortCountries(getCountries().map(code => ({ code })));

function listAddableCountries(studyCountries) {
  const studyCodes = studyCountries.map(({ code }) => code);
  return SUPPORTED_COUNTRIES.filter(({ code }) => !studyCodes.includes(code));
}

function addCountry({ code, open, ...paymentFields }) {
  return teamApi.saveCountry(code, { open, ...parsePayment(paymentFields) });
}

export function AddCountryDialog({ onClose }) {
  const { selectCountry } = useCountryFilter();
  const countriesQuery = useCountries();
  const form = useForm({ defaultValues: NEW_COUNTRY });
  const mutation = useToastMutation({
    mutationFn: addCountry,
    successMessage: 'Country added.',
    onSuccess() {
      // A country filter would hide the new row.
      selectCountry(ALL_COUNTRIES);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Add a country"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(fields => mutation.mutate(fields))}
      onClose={onClose}
    >
      <QueryView query={countriesQuery}>
        {studyCountries => (
          <Field
            as="select"
            label="Country"
            error={form.formState.errors.code}
            {...form.register('code', { required: 'Choose a country.' })}
          >
            <option value="">Choose…</option>
            <CountryOptions countries={listAddableCountries(studyCountries)} />
          </Field>
        )}
      </QueryView>
      <PaymentFields form={form} />
      <Checkbox label="Open recruitment now" {...form.register('open')} />
    </FormDialog>
  );
}
