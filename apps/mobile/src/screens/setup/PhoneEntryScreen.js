import { normalizeDigits, parsePhoneNumber } from '@nosenote/domain';
import { useMutation } from '@tanstack/react-query';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { CountryField } from '../../components/setup/CountryField';
import { SetupIntro } from '../../components/setup/SetupIntro';
import { SignOutNotice } from '../../components/setup/SignOutNotice';
import { useServices } from '../../context/ServicesContext';
import { usePreferences } from '../../hooks/usePreferences';
import { useResendDelaySeconds } from '../../hooks/useResendDelaySeconds';
import { isolateLeftToRight } from '../../utils/bidi';

// A single-line input cannot wrap, and the whole number must stay visible on a narrow screen.
const MAX_NUMBER_FONT_SCALE = 2;

function getDeviceCountryCode(device) {
  const regionCode = device.getRegionCode();
  return isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** The selected country is the route's `countryCode` parameter, which CountryListScreen sets. */
export function PhoneEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { device, session } = useServices();
  const { pendingSignIn } = usePreferences();
  const resendDelaySeconds = useResendDelaySeconds();
  const countryCode =
    route.params?.countryCode ?? pendingSignIn?.countryCode ?? getDeviceCountryCode(device);

  const { control, handleSubmit } = useForm({
    defaultValues: { phoneText: pendingSignIn?.phoneE164 ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'phoneText',
    rules: {
      validate: text =>
        Boolean(parsePhoneNumber(text, countryCode)) || t('errors.invalid_phone_number'),
    },
  });
  const phoneE164 = parsePhoneNumber(field.value, countryCode)?.phoneE164;

  const codeRequest = useMutation({ mutationFn: session.requestCode });

  function openCountryList() {
    Keyboard.dismiss();
    codeRequest.reset();
    navigation.navigate('CountryList', { countryCode });
  }

  function openCodeEntry() {
    navigation.navigate('CodeEntry');
  }

  function handleRequestError(error) {
    if (error.code === 'country_not_recruiting') {
      navigation.navigate('NotAvailable', { phoneE164, countryCode });
    }
  }

  function handleChangeText(text) {
    const internationalNumber = parsePhoneNumber(text);
    if (internationalNumber) navigation.setParams({ countryCode: internationalNumber.countryCode });
    field.onChange(internationalNumber?.phoneE164 ?? normalizeDigits(text));
    if (codeRequest.isError) codeRequest.reset();
  }

  const submitNumber = handleSubmit(() => {
    Keyboard.dismiss();
    const hasRecentCode = phoneE164 === pendingSignIn?.phoneE164 && resendDelaySeconds > 0;
    if (hasRecentCode) {
      openCodeEntry();
    } else if (!codeRequest.isPending) {
      codeRequest.mutate(
        { phoneE164, countryCode },
        { onSuccess: openCodeEntry, onError: handleRequestError }
      );
    }
  });

  const footer = (
    <>
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t('setup.phone.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitNumber}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <SignOutNotice />
      <SetupIntro title={t('setup.phone.title')} body={t('setup.phone.body')} />
      <CountryField countryCode={countryCode} onPress={openCountryList} />
      <TextField
        ref={field.ref}
        label={t('setup.phone.numberLabel')}
        hint={
          phoneE164 &&
          t('setup.phone.normalizedNumber', { phoneNumber: isolateLeftToRight(phoneE164) })
        }
        error={fieldState.error?.message}
        value={field.value}
        isLeftToRight
        maxFontScale={MAX_NUMBER_FONT_SCALE}
        inputMode="tel"
        autoComplete="tel"
        onChangeText={handleChangeText}
        onSubmitEditing={submitNumber}
      />
      <Notice icon="lock-closed" body={t('setup.phone.purpose')} />
    </Screen>
  );
}
