import { teamApi } from '../../services/teamApi.js';
import { formatCountry, formatMoney } from '../../utils/formatters.js';
import { ConfirmButton } from '../common/ConfirmButton.js';
import { DialogButton } from '../common/DialogButton.js';
import { EditPaymentDialog } from './EditPaymentDialog.js';

export function CountryActions({ country }) {
  const { code, open, currency, baseAmount, bonusAmount } = country;
  const verb = open ? 'Close' : 'Open';
  return (
    <div className="row-actions">
      <DialogButton
        variant="text"
        renderDialog={onClose => <EditPaymentDialog country={country} onClose={onClose} />}
      >
        Edit payment
      </DialogButton>
      <ConfirmButton
        label={`${verb} recruitment`}
        title={`${verb} recruitment: ${formatCountry(code)}`}
        successMessage={open ? 'Recruitment closed.' : 'Recruitment opened.'}
        onConfirm={() => teamApi.saveCountry(code, { open: !open })}
      >
        {open
          ? 'Nobody new can sign up there. Current participants carry on, and can still sign in.'
          : `People there can sign up at once. They are promised ${formatMoney(baseAmount, currency)} and a bonus of ${formatMoney(bonusAmount, currency)}.`}
      </ConfirmButton>
    </div>
  );
}
