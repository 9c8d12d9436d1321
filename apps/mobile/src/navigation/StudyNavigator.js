import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { NewThreadScreen } from '../screens/contact/NewThreadScreen';
import { PhotoScreen } from '../screens/contact/PhotoScreen';
import { ThreadScreen } from '../screens/contact/ThreadScreen';
import { QuestionnaireScreen } from '../screens/questionnaire/QuestionnaireScreen';
import { ConsentReviewScreen } from '../screens/settings/ConsentReviewScreen';
import { LanguageSettingsScreen } from '../screens/settings/LanguageSettingsScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PaymentSettingsScreen } from '../screens/settings/PaymentSettingsScreen';
import { WakingHoursSettingsScreen } from '../screens/settings/WakingHoursSettingsScreen';
import { WithdrawalScreen } from '../screens/settings/WithdrawalScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { renderHeaderlessLayout, renderModalLayout, renderStackLayout } from './screenLayouts';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useNotificationTaps } from './useNotificationTaps';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator();

const PUSHED_SCREENS = [
  { name: 'NewThread', component: NewThreadScreen, titleKey: 'navigation.newThread' },
  {
    name: 'Thread',
    component: ThreadScreen,
    titleKey: 'navigation.thread',
    getId: ({ params }) => params.threadId,
  },
  { name: 'Photo', component: PhotoScreen, titleKey: 'navigation.photo' },
  {
    name: 'LanguageSettings',
    component: LanguageSettingsScreen,
    titleKey: 'navigation.languageSettings',
  },
  {
    name: 'WakingHoursSettings',
    component: WakingHoursSettingsScreen,
    titleKey: 'navigation.wakingHoursSettings',
  },
  {
    name: 'PaymentSettings',
    component: PaymentSettingsScreen,
    titleKey: 'navigation.paymentSettings',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    titleKey: 'navigation.notificationSettings',
  },
  { name: 'ConsentReview', component: ConsentReviewScreen, titleKey: 'navigation.consentReview' },
  { name: 'Withdrawal', component: WithdrawalScreen, titleKey: 'navigation.withdrawal' },
];

export function StudyNavigator() {
  const { t } = useTranslation();
  const navigationRef = useNavigationContainerRef();
  const screenOptions = useStackScreenOptions();
  useNotificationTaps(navigationRef);

  return (
    <ThemedNavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderStackLayout}>
          {PUSHED_SCREENS.map(({ titleKey, ...screenProps }) => (
            <Stack.Screen
              key={screenProps.name}
              options={{ title: t(titleKey) }}
              {...screenProps}
            />
          ))}
        </Stack.Group>
        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <Stack.Screen
            name="Questionnaire"
            component={QuestionnaireScreen}
            layout={renderHeaderlessLayout}
          />
          <Stack.Screen
            name="Summary"
            component={SummaryScreen}
            layout={renderModalLayout}
            options={{ title: t('navigation.summary') }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
