export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as navigation } from './navigation.json';
export { default as setup } from './setup.json';
export { default as contact } from './contact.json';
export { default as payout } from './payout.json';
export { default as settings } from './settings.json';
export { default as summary } from './summary.json';
