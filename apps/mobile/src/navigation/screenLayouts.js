import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Header } from '../components/common/Header';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { StepIndicator } from '../components/common/StepIndicator';

const SETUP_STEP_ROUTE_NAMES = ['PhoneEntry', 'CodeEntry', 'Eligibility', 'Consent', 'WakingHours'];

export function renderHeaderlessLayout({ children }) {
  return <ScreenFrame>{children}</ScreenFrame>;
}

export function renderTabLayout({ route, options, children }) {
  return (
    <ScreenFrame hasTabBar>
      <Header title={options.headerTitle ?? options.title} hasBrandMark={route.name === 'Home'} />
      {children}
    </ScreenFrame>
  );
}

export function renderStackLayout({ route, options, navigation, children }) {
  const stepIndex = SETUP_STEP_ROUTE_NAMES.indexOf(route.name);

  return (
    <ScreenFrame>
      <Header title={options.title} onBack={navigation.goBack}>
        {stepIndex >= 0 && (
          <StepIndicator
            stepIndex={stepIndex}
            stepCount={SETUP_STEP_ROUTE_NAMES.length}
            style={styles.stepIndicator}
          />
        )}
      </Header>
      {children}
    </ScreenFrame>
  );
}

export function renderModalLayout({ options, navigation, children }) {
  return (
    <ScreenFrame>
      <Header title={options.title} onClose={navigation.goBack} />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stepIndicator: { flex: 1, marginHorizontal: spacing.md },
});
