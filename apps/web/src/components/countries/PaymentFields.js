import { AWARD_THRESHOLDS } from '@nosenote/domain';
import { validateAmount } from '../../utils/amounts.js';
import { formatCurrency } from '../../utils/formatters.js';
import { Field } from '../common/Field.js';

/** The `currency`, `baseAmount` and `bonusAmount` fields of `form`. parsePayment reads them. */
export function PaymentFields({ form }) {
  const { errors } = form.formState;
  return (
    <>
      <Field
        as="select"
        label="Currency"
        error={errors.currency}
        {...form.register('currency', { required: 'Choose a currency.' })}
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
          {...form.register('baseAmount', { validate: validateAmount })}
        />
        <Field
          label="Bonus amount"
          hint={`Added at ${AWARD_THRESHOLDS.bonus} responses`}
          inputMode="decimal"
          error={errors.bonusAmount}
          {...form.register('bonusAmount', { validate: validateAmount })}
        />
      </div>
    </>
  );
}
