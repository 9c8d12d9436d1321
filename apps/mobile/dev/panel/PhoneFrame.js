import { DeviceTime } from './DeviceTime';

const SCREENS = {
  regular: { width: 390, height: 844, insetTop: 47, insetBottom: 34, borderRadius: 56 },
  small: { width: 320, height: 568, insetTop: 20, insetBottom: 0, borderRadius: 24 },
};

export function PhoneFrame({ app, parameters }) {
  const { insetTop, insetBottom, ...frameStyle } = SCREENS[parameters.screen];
  const query = new URLSearchParams({ ...parameters, insetTop, insetBottom, frameless: '' });

  return (
    <div className="phone" style={frameStyle}>
      <iframe title="Nosenote" src={`?${query}`} />
      <div className="status-bar" style={{ height: insetTop }}>
        {app && <DeviceTime app={app} format={{ timeStyle: 'short' }} />}
      </div>
      {insetBottom > 0 && <div className="home-indicator" />}
    </div>
  );
}
