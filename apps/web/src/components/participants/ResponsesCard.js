import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { Card } from '../common/Card.js';
import { ResponseItem } from './ResponseItem.js';

export function ResponsesCard({ responses, prompts }) {
  if (responses.length === 0) {
    return (
      <Card
        title="Responses"
        description="None yet. Answers given offline arrive when the phone reconnects."
      />
    );
  }
  return (
    <Card
      title="Responses"
      description={`${responses.length} of ${TARGET_RESPONSE_COUNT}, newest first. Ratings run from 0 to 1.`}
    >
      <ul className="plain-list">
        {responses.map(response => (
          <ResponseItem
            key={response.id}
            response={response}
            prompt={prompts.find(prompt => prompt.id === response.promptId)}
          />
        ))}
      </ul>
    </Card>
  );
}
