import { createPhotoStorage } from '@nosenote/api/src/gateways/photoStorage.js';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures.js';

async function answerPlace(page, preview) {
  await page.getByRole('radio', { name: 'At home' }).click();
  await page.getByRole('radio', { name: 'Indoors' }).click();
  await preview.pressButton('Next');
}

async function clickSlider(page, scale, fraction) {
  const slider = page.getByTestId(`slider-${scale}`);
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

/** Takes a photo with Chromium's fake camera and resolves to the size of its video frames. */
async function takePhoto(page, preview) {
  // In a browser expo-camera reports that it is ready before the first frame arrives.
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  const frameSize = await video.evaluate(element => ({
    width: element.videoWidth,
    height: element.videoHeight,
  }));
  await preview.pressButton('Take photo');
  await preview.pressButton('Next');
  return frameSize;
}

async function submitNothingReport(page, preview) {
  await page.getByRole('radio', { name: 'No, I smell nothing' }).click();
  await preview.pressButton('Next');
  await answerPlace(page, preview);
  const frameSize = await takePhoto(page, preview);
  await preview.pressButton('Submit');
  return { frameSize };
}

let participantId;

test.beforeEach(async ({ preview }) => {
  await preview.openApp({ camera: 'webcam' });
  participantId = (await preview.enrolParticipant()).id;
  await preview.openNextPrompt();
});

test('stores the answers of a smell report in PostgreSQL', async ({ page, preview, db }) => {
  await page.getByRole('radio', { name: 'Yes, I smell something' }).click();
  await preview.pressButton('Next');
  await page.getByRole('textbox', { name: 'What do you smell?' }).fill('Fresh coffee');
  await page.getByRole('checkbox', { name: /drink/i }).click();
  await preview.pressButton('Next');
  await clickSlider(page, 'pleasantness', 0.75);
  await clickSlider(page, 'intensity', 0.25);
  await clickSlider(page, 'familiarity', 0.5);
  await preview.pressButton('Next');
  await answerPlace(page, preview);
  await takePhoto(page, preview);
  await preview.pressButton('Submit');

  await expect(page.getByRole('heading', { name: 'Sent, thank you' })).toBeVisible();
  expect(await db('responses').where({ participantId })).toMatchObject([
    {
      smelledSomething: true,
      description: 'Fresh coffee',
      categories: ['drink'],
      pleasantness: expect.closeTo(0.75, 1),
      intensity: expect.closeTo(0.25, 1),
      familiarity: expect.closeTo(0.5, 1),
      placeType: 'home',
      indoor: true,
    },
  ]);
});

test("stores the camera's photo as a JPEG on disk", async ({ page, preview, db, api }) => {
  const { frameSize } = await submitNothingReport(page, preview);

  await expect(page.getByRole('heading', { name: 'Sent, thank you' })).toBeVisible();
  const { photoKey } = await db('responses').where({ participantId }).first();
  const photoPath = createPhotoStorage(api.photoDirectory).getPhotoPath(photoKey);
  expect(await sharp(photoPath).metadata()).toMatchObject({ format: 'jpeg', ...frameSize });
});

test('sends an offline response with its photo after a restart', async ({ page, preview, db }) => {
  await preview.setDeviceState({ isAirplaneMode: true });
  await submitNothingReport(page, preview);
  await page.getByRole('heading', { name: 'Saved, will send when online' }).waitFor();

  await preview.restartApp();
  await preview.setDeviceState({ isAirplaneMode: false });

  await expect
    .poll(() => db('responses').where({ participantId }))
    .toMatchObject([{ photoKey: expect.any(String) }]);
});
