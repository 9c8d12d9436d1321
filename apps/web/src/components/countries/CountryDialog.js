import { AWARD_THRESHOLDS } from '@nosenote/domain';
import { getCountries } from 'libphonenumber-js/min';
import { useForm } from 'react-hook-form';
import { useCountries } from '../../hooks/useCountries.js';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { parseAmount, validateAmount } from '../../utils/amounts.js';
import { sortCountries } from '../../utils/countries.js';
import { formatCountry, formatCurrency } from '../../utils/formatters.js';
import { Checkbox } from '../common/Checkbox.js';
import { CountryOptions } from '../common/CountryOptions.js';
import { Field } from '../common/Field.js';
import { FormDialog } from '../common/FormDialog.js';
import { QueryView } from '../common/QueryView.js';

const NEW_COUNTRY = { code: '', open: false, currency: '', baseAmount: '', bonusAmount: '' };
const SUPPORTED_COUNTRIES = sortCountries(getCountries().map(code => ({ code })));

function listAddableCountries(studyCountries) {
  const studyCodes = studyCountries.map(({ code }) => code);
  return SUPPORTED_COUNTRIES.filter(({ code }) => !studyCodes.includes(code));
}

function saveCountry({ code, open, currency, baseAmount, bonusAmount }) {
  return teamApi.saveCountry(code, {
    open,
    currency,
    baseAmount: parseAmount(baseAmount),
    bonusAmount: parseAmount(bonusAmount),
  });
}

/** Edits the payment of `country`, or adds a country if it is omitted. */
export function CountryDialog({ country = NEW_COUNTRY, onClose }) {
  const isNew = country === NEW_COUNTRY;
  const countriesQuery = useCountries();
  const { register, handleSubmit, formState } = useForm({
    defaultValues: {
      ...country,
      baseAmount: String(country.baseAmount),
      bonusAmount: String(country.bonusAmount),
    },
  });
  const { errors, isDirty } = formState;
  const mutation = useToastMutation({
    mutationFn: saveCountry,
    successMessage: 'Country saved.',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={isNew ? 'Add a country' : `Edit payment: ${formatCountry(country.code)}`}
      submitLabel="Save"
      isDirty={isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(fields => mutation.mutate(fields))}
      onClose={onClose}
    >
      {isNew ? (
        <QueryView query={countriesQuery}>
          {studyCountries => (
            <Field
              as="select"
              label="Country"
              error={errors.code}
              {...register('code', { required: 'Choose a country.' })}
            >
              <option value="">Choose…</option>
              <CountryOptions countries={listAddableCountries(studyCountries)} />
            </Field>
          )}
        </QueryView>
      ) : (
        <p>Current participants keep the amounts that they consented to.</p>
      )}
      <Field
        as="select"
        label="Currency"
        error={errors.currency}
        {...register('currency', { required: 'Choose a currency.' })}
      >
        <option value="">Choose…</option>
        {Intl.supportedValuesOf('currency').map(currency => (
          <option key={currency} value={currency}>
            {formatCurrency(currency)}
          </option>
        ))}
      </Field>
      <div className="field-row">
        <Field
          label="Base amount"
          hint={`Earned at ${AWARD_THRESHOLDS.base} responses`}
          inputMode="decimal"
          error={errors.baseAmount}
          {...register('baseAmount', { validate: validateAmount })}
        />
        <Field
          label="Bonus amount"
          hint={`Added at ${AWARD_THRESHOLDS.bonus} responses`}
          inputMode="decimal"
          error={errors.bonusAmount}
          {...register('bonusAmount', { validate: validateAmount })}
        />
      </div>
      {isNew && <Checkbox label="Open recruitment now" {...register('open')} />}
    </FormDialog>
  );
}
