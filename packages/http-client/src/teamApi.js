import { createHttpClient } from './httpClient.js';

// These replies wait for the SMTP server, so the timeout exceeds the mail gateway's own.
const MAIL_REQUEST_OPTIONS = { timeout: 90_000 };

/**
 * Creates the client of the /admin routes. A browser sends the session cookie itself; any other
 * caller passes it in `headers`. `params` is a query string: `countryCode` for the country filter,
 * and for a paged list `limit` and the previous page's `nextCursor` as `cursor`.
 */
export function createTeamApi({ baseUrl = '', adapter, headers } = {}) {
  const http = createHttpClient({ baseUrl: `${baseUrl}/admin`, adapter, headers });

  return {
    signIn: credentials => http.post('/sign-in', credentials),
    signOut: () => http.post('/sign-out', {}),
    getCurrentMember: () => http.get('/me'),
    changePassword: passwords => http.put('/me/password', passwords),

    getOverview: params => http.get('/overview', { params }),
    listParticipants: params => http.get('/participants', { params }),
    getParticipant: id => http.get(`/participants/${id}`),

    listThreads: params => http.get('/threads', { params }),
    createThread: (participantId, thread) =>
      http.post(`/participants/${participantId}/threads`, thread),
    getMessages: threadId => http.get(`/threads/${threadId}/messages`),
    sendMessage: (threadId, message) => http.post(`/threads/${threadId}/messages`, message),
    resolveThread: (threadId, lastMessageId) =>
      http.post(`/threads/${threadId}/resolve`, { lastMessageId }),

    listPhotos: params => http.get('/photos', { params }),
    markPhotosReviewed: photoKeys => http.post('/photos/review', { photoKeys }),
    removePhoto: photoKey => http.delete(`/photos/${photoKey}`),
    getPhotoUrl: photoKey => http.getUri({ url: `/photos/${photoKey}` }),
    getThumbnailUrl: photoKey => http.getUri({ url: `/photos/${photoKey}/thumbnail` }),

    listPayouts: params => http.get('/payouts', { params }),
    getPayoutTotals: params => http.get('/payouts/totals', { params }),
    createGiftCard: (participantId, giftCard) =>
      http.post(`/participants/${participantId}/gift-cards`, giftCard, MAIL_REQUEST_OPTIONS),
    sendGiftCard: id => http.post(`/gift-cards/${id}/send`, {}, MAIL_REQUEST_OPTIONS),
    listSentGiftCards: params => http.get('/gift-cards', { params }),
    getGiftCardCsvUrl: params => http.getUri({ url: '/gift-cards.csv', params }),

    listCountries: params => http.get('/countries', { params }),
    saveCountry: (code, country) => http.put(`/countries/${code}`, country),

    getExportUrl: params => http.getUri({ url: '/export', params }),

    listTeamMembers: params => http.get('/team-members', { params }),
    createTeamMember: teamMember => http.post('/team-members', teamMember),
    updateTeamMember: (id, changes) => http.put(`/team-members/${id}`, changes),
    resetPassword: (id, password) => http.put(`/team-members/${id}/password`, { password }),
    listAuditEvents: params => http.get('/audit-events', { params }),
  };
}
