import { RATING_SCALES } from '@nosenote/domain';
import { max } from 'date-fns/max';
import { ValidationError } from '../httpError.js';

const UPRIGHT_EXIF_ORIENTATION = 1;
const SMELL_FIELD_NAMES = ['description', ...RATING_SCALES];

function assertFieldsAreConsistent(response) {
  const { smelledSomething, categories, photoKey, photoMissingReason } = response;
  for (const fieldName of SMELL_FIELD_NAMES) {
    if (smelledSomething && response[fieldName] === null) {
      throw new ValidationError(`body/${fieldName} is required when smelledSomething is true`);
    }
    if (!smelledSomething && response[fieldName] !== null) {
      throw new ValidationError(`body/${fieldName} must be null when smelledSomething is false`);
    }
  }
  if (!smelledSomething && categories.length > 0) {
    throw new ValidationError('body/categories must be empty when smelledSomething is false');
  }
  if ((photoKey === null) === (photoMissingReason === null)) {
    throw new ValidationError('body must have exactly one of photoKey and photoMissingReason');
  }
}

/** Converts the body of `POST /responses` to a row, rejecting fields that contradict each other. */
export function buildResponseRow(participant, fields, receivedAt) {
  const response = {
    ...fields,
    participantId: participant.id,
    description: fields.description?.trim() ? fields.description : null,
    categories: [...new Set(fields.categories)],
    photoOrientation: fields.photoKey ? UPRIGHT_EXIF_ORIENTATION : null,
    language: fields.language ?? participant.language,
    startedAt: new Date(fields.startedAt),
    // A device clock that was set back must neither lose the answer nor give a negative duration.
    submittedAt: max([fields.startedAt, fields.submittedAt]),
    receivedAt,
  };
  assertFieldsAreConsistent(response);
  return response;
}
