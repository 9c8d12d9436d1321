import { PARTICIPANT_STATUSES } from '@nosenote/domain';
import { useForm } from 'react-hook-form';
import { IoSearch } from 'react-icons/io5';
import { STATUS_BADGES } from '../../utils/labels.js';
import { Button } from '../common/Button.js';
import { Field } from '../common/Field.js';

export function ParticipantSearchForm({ search = '', status = '', onSearch }) {
  const { register, handleSubmit } = useForm({ values: { search, status } });
  const submitForm = handleSubmit(criteria => onSearch(criteria));

  return (
    <form className="search-form" role="search" onSubmit={submitForm}>
      <Field
        label="Participant ID"
        type="search"
        placeholder="The ID, or its first characters"
        autoComplete="off"
        spellCheck={false}
        {...register('search')}
      />
      <Field as="select" label="Status" {...register('status', { onChange: () => submitForm() })}>
        <option value="">Any status</option>
        {PARTICIPANT_STATUSES.map(value => (
          <option key={value} value={value}>
            {STATUS_BADGES[value].label}
          </option>
        ))}
      </Field>
      <Button type="submit" icon={IoSearch}>
        Search
      </Button>
    </form>
  );
}
