import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../hooks/useSession';
import { useSetupNavigationState } from '../hooks/useSetupNavigationState';
import { CodeEntryScreen } from '../screens/setup/CodeEntryScreen';
import { ConsentScreen } from '../screens/setup/ConsentScreen';
import { CountryListScreen } from '../screens/setup/CountryListScreen';
import { EligibilityScreen } from '../screens/setup/EligibilityScreen';
import { IneligibleScreen } from '../screens/setup/IneligibleScreen';
import { LanguageScreen } from '../screens/setup/LanguageScreen';
import { NotAvailableScreen } from '../screens/setup/NotAvailableScreen';
import { PhoneEntryScreen } from '../screens/setup/PhoneEntryScreen';
import { WakingHoursScreen } from '../screens/setup/WakingHoursScreen';
import { renderHeaderlessLayout, renderStackLayout } from './screenLayouts';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator();

export function SetupNavigator() {
  const { t } = useTranslation();
  const navigationRef = useNavigationContainerRef();
  const screenOptions = useStackScreenOptions();
  const setupState = useSetupNavigationState();
  const isSignedIn = useSession().status === 'signedIn';

  const resumeSetup = useEffectEvent(() => navigationRef.reset(setupState));
  useEffect(() => {
    if (isSignedIn) resumeSetup();
  }, [isSignedIn]);

  return (
    <ThemedNavigationContainer ref={navigationRef} initialState={setupState}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderStackLayout}>
        <Stack.Screen name="Language" component={LanguageScreen} layout={renderHeaderlessLayout} />
        <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
        <Stack.Screen
          name="CountryList"
          component={CountryListScreen}
          options={{ title: t('navigation.countryList') }}
        />
        <Stack.Screen name="NotAvailable" component={NotAvailableScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="Ineligible" component={IneligibleScreen} />
        {isSignedIn && (
          <>
            <Stack.Screen name="Eligibility" component={EligibilityScreen} />
            <Stack.Screen name="Consent" component={ConsentScreen} />
            <Stack.Screen name="WakingHours" component={WakingHoursScreen} />
          </>
        )}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
