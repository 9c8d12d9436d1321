import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';

const CONVERSATIONS = [
  {
    countryCode: 'GB',
    subject: 'Does a faint smell count?',
    question: 'Sometimes I only notice a smell once I start paying attention. Should I report it?',
    answer: 'Yes, please do. Use the intensity scale to tell us that it is weak.',
  },
  {
    countryCode: 'DE',
    subject: 'Reise nächste Woche',
    question: 'Ich fliege am Montag nach Lissabon. Muss ich in der App etwas umstellen?',
  },
  {
    countryCode: 'EG',
    subject: 'سؤال عن بطاقة الهدية',
    question: 'متى تصل بطاقة الهدية بعد إكمال 20 استبيانًا؟',
  },
];

export async function seedThreads(db, participants, teamMemberId) {
  for (const { countryCode, subject, question, answer } of CONVERSATIONS) {
    const participant = participants.find(
      candidate => candidate.countryCode === countryCode && candidate.status === 'active'
    );
    const threadId = randomUUID();
    const askedAt = participant.lastResponseAt;
    const messages = [
      { id: threadId, threadId, author: 'participant', body: question, createdAt: askedAt },
    ];
    if (answer) {
      messages.push({
        id: randomUUID(),
        threadId,
        author: 'team',
        teamMemberId,
        body: answer,
        createdAt: addMinutes(askedAt, 20),
      });
    }
    await db('threads').insert({
      id: threadId,
      participantId: participant.id,
      subject,
      lastMessageAt: messages.at(-1).createdAt,
      isUnanswered: !answer,
    });
    await db('messages').insert(messages);
  }
}
