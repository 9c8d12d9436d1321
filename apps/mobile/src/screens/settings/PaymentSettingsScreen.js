import { AWARDS, parseEmailAddress, PAYMENT_CHOICES } from '@nosenote/domain';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../../components/common/AppText';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { PayoutEmailField } from '../../components/settings/PayoutEmailField';
import { PayoutStatus } from '../../components/settings/PayoutStatus';
import { SaveFooter } from '../../components/settings/SaveFooter';
import { useServices } from '../../context/ServicesContext';
import { useParticipant } from '../../hooks/useParticipant';

const CHOICE_ICONS = { giftcard: 'gift-outline', donate: 'heart-outline' };

function getFormValues({ paymentChoice, payoutEmail }) {
  return { paymentChoice, payoutEmail: payoutEmail ?? '' };
}

function getParticipantChanges({ paymentChoice, payoutEmail }) {
  if (paymentChoice === 'donate') return { paymentChoice };
  return { paymentChoice, payoutEmail: parseEmailAddress(payoutEmail) };
}

export function PaymentSettingsScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const participant = useParticipant();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: getFormValues(participant),
  });
  const { field: choiceField } = useController({ control, name: 'paymentChoice' });
  const mutation = useMutation({
    mutationFn: services.participant.updateParticipant,
    onSuccess: savedParticipant => reset(getFormValues(savedParticipant)),
  });
  // The email address stays editable after the last award, so that the team can resend a card.
  const isEveryAwardSent = participant.payout.sentAwards.length === AWARDS.length;

  const submitForm = handleSubmit(values => {
    Keyboard.dismiss();
    mutation.mutate(getParticipantChanges(values));
  });

  return (
    <Screen
      footer={
        <SaveFooter
          mutation={mutation}
          hasChanges={formState.isDirty}
          savedMessage={t('settings.payment.saved')}
          onSave={submitForm}
        />
      }
    >
      {!isEveryAwardSent && (
        <View role="radiogroup" style={styles.choices}>
          <AppText tone="secondary">{t('settings.payment.question')}</AppText>
          {PAYMENT_CHOICES.map(choice => (
            <OptionRow
              key={choice}
              icon={CHOICE_ICONS[choice]}
              label={t(`settings.payment.choices.${choice}`)}
              description={t(`settings.payment.descriptions.${choice}`)}
              isSelected={choice === choiceField.value}
              onPress={() => choiceField.onChange(choice)}
            />
          ))}
        </View>
      )}
      {choiceField.value === 'giftcard' && (
        <PayoutEmailField control={control} onSubmit={submitForm} />
      )}
      <PayoutStatus />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
