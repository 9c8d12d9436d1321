import { isSupportedCountry } from '@nosenote/domain';
import { upsertCountry } from '../db/countries.js';
import { HttpError } from '../httpError.js';
import { recordAuditEvent } from './audit.js';

export function assertCountryExists(countryCode) {
  if (!isSupportedCountry(countryCode)) {
    throw new HttpError(400, 'invalid_country', `${countryCode} is not an ISO 3166-1 country code`);
  }
}

function assertCurrencyExists(currency) {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw new HttpError(400, 'invalid_currency', `currency ${currency} is not an ISO 4217 code`);
  }
}

/** The consent statement rounds to the currency's decimals, and must show the amount paid. */
function assertAmountFitsCurrency(amount, currency) {
  const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
  const { maximumFractionDigits } = numberFormat.resolvedOptions();
  if (Number(amount.toFixed(maximumFractionDigits)) !== amount) {
    const message = `Amount ${amount} exceeds the ${maximumFractionDigits} decimals of ${currency}`;
    throw new HttpError(400, 'invalid_amount', message);
  }
}

/** The consent statement promises both awards, and no gift card could settle an award of 0. */
function assertAwardsArePayable({ baseAmount, bonusAmount }) {
  if (baseAmount === 0 || bonusAmount === 0) {
    const message = 'baseAmount and bonusAmount of an open country must be greater than 0';
    throw new HttpError(400, 'invalid_amount', message);
  }
}

/** Adds or changes a recruiting country. Enrolled participants keep their own amounts. */
export async function saveCountry({ db, clock }, admin, { code, ...settings }) {
  assertCountryExists(code);
  assertCurrencyExists(settings.currency);
  assertAmountFitsCurrency(settings.baseAmount, settings.currency);
  assertAmountFitsCurrency(settings.bonusAmount, settings.currency);
  if (settings.open) assertAwardsArePayable(settings);
  return db.transaction(async trx => {
    const auditEvent = { action: 'country_changed', countryCode: code, details: settings };
    await recordAuditEvent({ db: trx, clock }, admin, auditEvent);
    return upsertCountry(trx, { code, ...settings });
  });
}
