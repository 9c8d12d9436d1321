import { useStore } from 'zustand';
import { CheckboxField } from './CheckboxField';
import { SelectField } from './SelectField';

const PERMISSION_STATES = ['undetermined', 'granted', 'denied'];
const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];

export function SystemSettingsSection({ app }) {
  const state = useStore(app.controls);

  function getFieldProps(fieldName) {
    return {
      value: state[fieldName],
      onChange(value) {
        // A participant leaves the app to change a system setting, and then returns.
        app.controls.setState({ [fieldName]: value });
        app.resumeApp();
      },
    };
  }

  return (
    <section>
      <h2>System settings</h2>
      <CheckboxField label="Airplane mode" {...getFieldProps('isAirplaneMode')} />
      <SelectField label="Time zone" options={TIME_ZONES} {...getFieldProps('timeZone')} />
      <SelectField
        label="Notification access"
        options={PERMISSION_STATES}
        {...getFieldProps('notificationPermission')}
      />
      <SelectField
        label="Camera access"
        options={PERMISSION_STATES}
        {...getFieldProps('cameraPermission')}
      />
      {state.platform === 'android' && (
        <CheckboxField label="Exact alarms" {...getFieldProps('exactAlarmsAllowed')} />
      )}
      {state.openedSettings.length > 0 && (
        <p className="hint">Settings page last opened by the app: {state.openedSettings.at(-1)}</p>
      )}
    </section>
  );
}
