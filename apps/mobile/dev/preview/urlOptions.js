const DEFAULT_PARAMETERS = {
  apiUrl: 'http://localhost:3000',
  // Metro reserves the parameter name `platform`.
  os: 'ios',
  fontScale: '1',
  camera: 'sample',
  insetTop: '0',
  insetBottom: '0',
};

export function readUrlParameters() {
  return { ...DEFAULT_PARAMETERS, ...Object.fromEntries(new URLSearchParams(location.search)) };
}

export function readUrlOptions() {
  const parameters = readUrlParameters();
  return {
    apiUrl: parameters.apiUrl,
    platform: parameters.os,
    language: parameters.language ?? new Intl.Locale(navigator.language).language,
    fontScale: Number(parameters.fontScale),
    insets: { top: Number(parameters.insetTop), bottom: Number(parameters.insetBottom) },
    hasWebcam: parameters.camera === 'webcam',
    isFrameless: 'frameless' in parameters,
  };
}
