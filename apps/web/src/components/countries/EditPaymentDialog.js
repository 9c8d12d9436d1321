import { useForm } from 'react-hook-form';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { parsePayment } from '../../utils/amounts.js';
import { formatCountry } from '../../utils/formatters.js';
import { FormDialog } from '../common/FormDialog.js';
import { PaymentFields } from './PaymentFields.js';

export function EditPaymentDialog({ country, onClose }) {
  const { code, currency, baseAmount, bonusAmount } = country;
  const form = useForm({
    defaultValues: { currency, baseAmount: String(baseAmount), bonusAmount: String(bonusAmount) },
  });
  const mutation = useToastMutation({
    mutationFn: payment => teamApi.saveCountry(code, payment),
    successMessage: 'Payment saved.',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={`Edit payment: ${formatCountry(code)}`}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(fields => mutation.mutate(parsePayment(fields)))}
      onClose={onClose}
    >
      <p>Current participants keep the amounts that they consented to.</p>
      <PaymentFields form={form} />
    </FormDialog>
  );
}
