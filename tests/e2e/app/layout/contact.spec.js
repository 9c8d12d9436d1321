import { randomUUID } from 'node:crypto';
import { closeDialog, enterText, pressControl } from './support/controls.js';
import { describeAtFontScales, test } from './support/fixtures.js';
import { syncApp } from './support/seedData.js';

async function insertTeamReply(db, participantId) {
  const [thread] = await db('threads').where({ participantId }).update({ unread: true }, '*');
  const teamMember = await db('teamMembers').first();
  await db('messages').insert({
    id: randomUUID(),
    threadId: thread.id,
    author: 'team',
    teamMemberId: teamMember.id,
    body: 'Yes, that one is fine. See https://nosenote.example/participants/photo-guidelines',
    createdAt: thread.lastMessageAt,
  });
}

describeAtFontScales([1, 2], () => {
  test('the contact screens fit', async ({ layout, page, preview, db }) => {
    const participant = await preview.enrolParticipant();
    await pressControl(page, 'tab', 'Contact');
    await layout.checkScreen('Ask the study team');

    await preview.pressButton('New message');
    await preview.setDeviceState({ cameraPermission: 'denied' });
    await preview.pressButton('Take a photo');
    await layout.checkInvalidForm('Send', 'Add a short subject');
    await enterText(page, 'Subject', 'A question about photos');
    await enterText(page, 'Message', 'Is a photo like this one all right?');
    await preview.pressButton('Choose a photo');
    await preview.pressButton('Back');
    await layout.checkScreen('Leave this screen?');
    await closeDialog(page, 'Keep editing');
    await layout.checkScreen('Your message goes to the study team');

    await preview.pressButton('Send');
    await preview.pressButton('Open photo');
    await layout.checkScreen(/^Photo$/);
    await preview.pressButton('Back');
    await preview.pressButton('Back');

    await insertTeamReply(db, participant.id);
    await syncApp(page);
    await layout.checkScreen('New reply');
    await pressControl(page, 'button', 'New reply');
    await layout.checkScreen('Study team ·');

    await preview.setDeviceState({ isAirplaneMode: true });
    await enterText(page, 'Message', 'Thank you!');
    await preview.pressButton('Send');
    await preview.pressButton('Attach a photo');
    await layout.checkScreen('Not sent yet');
  });
});
