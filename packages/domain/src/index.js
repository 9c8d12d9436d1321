export * from './constants.js';
export * from './digits.js';
export * from './emailAddress.js';
export * from './languages.js';
export * from './payout.js';
export * from './phoneNumber.js';
export * from './promptState.js';
export * from './wakingWindow.js';
