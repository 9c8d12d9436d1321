import { MAX_GIFT_CARD_CODE_LENGTH } from '@nosenote/domain';
import { useForm } from 'react-hook-form';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { buildTextRules } from '../../utils/fieldRules.js';
import { formatLanguage, formatMoney, formatShortId } from '../../utils/formatters.js';
import { formatAwards } from '../../utils/labels.js';
import { sumField } from '../../utils/sumField.js';
import { CheckboxGroup } from '../common/CheckboxGroup.js';
import { Field } from '../common/Field.js';
import { FormDialog } from '../common/FormDialog.js';

const CODE_RULES = buildTextRules('Enter the gift card’s code.', MAX_GIFT_CARD_CODE_LENGTH);

export function GiftCardDialog({ payout, onClose }) {
  const { participantId, owedAwards, currency } = payout;
  const form = useForm({
    defaultValues: { awards: owedAwards.map(({ award }) => award), giftCardCode: '' },
  });
  const mutation = useToastMutation({
    mutationFn: giftCard => teamApi.createGiftCard(participantId, giftCard),
    successMessage: 'Gift card sent.',
    onSuccess: onClose,
  });

  const selectedAwards = owedAwards.filter(({ award }) => form.watch('awards').includes(award));
  const awardOptions = owedAwards.map(({ award, amount }) => ({
    value: award,
    label: `${formatAwards([award])} ${formatMoney(amount, currency)}`,
  }));

  return (
    <FormDialog
      title={`Pay participant ${formatShortId(participantId)}`}
      submitLabel="Send gift card"
      isDirty={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(giftCard => mutation.mutate(giftCard))}
      onClose={onClose}
    >
      {owedAwards.length > 1 && (
        <CheckboxGroup
          control={form.control}
          name="awards"
          label="This card pays"
          options={awardOptions}
          rules={{ required: 'Choose what this card pays.' }}
        />
      )}
      <p>
        Enter a card worth{' '}
        <strong>{formatMoney(sumField(selectedAwards, 'amount'), currency)}</strong>. It is emailed
        to {payout.payoutEmail} in {formatLanguage(payout.language)}.
      </p>
      <Field
        label="Gift card code"
        hint="Check it first: the code cannot be changed afterwards."
        autoComplete="off"
        spellCheck={false}
        error={form.formState.errors.giftCardCode}
        {...form.register('giftCardCode', CODE_RULES)}
      />
    </FormDialog>
  );
}
