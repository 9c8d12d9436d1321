import { countCurrencyDecimals, isSupportedCountry } from '@nosenote/domain';
import { lockCountry, upsertCountry } from '../db/countries.js';
import { HttpError, ValidationError } from '../httpError.js';
import { recordAuditEvent } from './audit.js';

const SETTING_NAMES = ['open', 'currency', 'baseAmount', 'bonusAmount'];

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
  const decimalCount = countCurrencyDecimals(currency);
  if (Number(amount.toFixed(decimalCount)) !== amount) {
    const message = `Amount ${amount} exceeds the ${decimalCount} decimals of ${currency}`;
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

function assertSettingsAreValid(settings) {
  const missingName = SETTING_NAMES.find(name => settings[name] === undefined);
  if (missingName) throw new ValidationError(`body/${missingName} is required for a new country`);
  assertCurrencyExists(settings.currency);
  assertAmountFitsCurrency(settings.baseAmount, settings.currency);
  assertAmountFitsCurrency(settings.bonusAmount, settings.currency);
  if (settings.open) assertAwardsArePayable(settings);
}

/**
 * Adds a recruiting country, or changes those of its settings that `fields` has. Enrolled
 * participants keep their own amounts.
 */
export async function saveCountry({ db, clock }, admin, fields) {
  assertCountryExists(fields.code);
  return db.transaction(async trx => {
    const storedCountry = await lockCountry(trx, fields.code);
    const { code, ...settings } = { ...storedCountry, ...fields };
    assertSettingsAreValid(settings);
    const auditEvent = { action: 'country_changed', countryCode: code, details: settings };
    await recordAuditEvent({ db: trx, clock }, admin, auditEvent);
    return upsertCountry(trx, { code, ...settings });
  });
}
