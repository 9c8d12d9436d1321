import { DEFAULT_LANGUAGE, LANGUAGES } from '@nosenote/domain';
import { createParticipantApi } from '@nosenote/http-client';
import { createI18n } from '../locales';
import { createStores } from '../store/createStores';
import { createClock } from './clock';
import { createContactService } from './contactService';
import { createLifecycle } from './lifecycle';
import { createNotificationService } from './notificationService';
import { createParticipantService } from './participantService';
import { createQueryClient } from './queryClient';
import { createQuestionnaireService } from './questionnaireService';
import { createSessionService } from './sessionService';
import { createSyncService } from './syncService';

function getInitialLanguage(device) {
  const isSupported = language => LANGUAGES.includes(language);
  return device.getPreferredLanguages().find(isSupported) ?? DEFAULT_LANGUAGE;
}

/** Builds the stores and services that the React tree and the background task share. */
export function createServices(device) {
  const language = getInitialLanguage(device);
  const stores = createStores({
    storage: device.keyValueStorage,
    language,
    timeZone: device.clock.getTimeZone(),
  });
  const core = {
    device,
    stores,
    api: createParticipantApi({ baseUrl: device.apiUrl, adapter: device.httpAdapter }),
    clock: createClock({ device, stores }),
    i18n: createI18n(language),
    queryClient: createQueryClient(),
  };

  const notifications = createNotificationService(core);
  const contact = createContactService({ ...core, notifications });
  const sync = createSyncService({ ...core, notifications, contact });
  const questionnaire = createQuestionnaireService({ ...core, notifications, sync });
  const participant = createParticipantService({ ...core, notifications, sync, questionnaire });
  const session = createSessionService({ ...core, notifications, sync, questionnaire });

  const services = { ...core, notifications, contact, sync, questionnaire, participant, session };
  return { ...services, ...createLifecycle(services) };
}
