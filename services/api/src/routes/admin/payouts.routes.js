import { MAX_GIFT_CARD_CODE_LENGTH } from '@nosenote/domain';
import {
  getGiftCardCsv,
  getPayouts,
  getPayoutTotals,
  getSentGiftCards,
  postGiftCard,
  sendGiftCard,
} from '../../controllers/admin/payouts.controller.js';
import {
  booleanSchema,
  defineArray,
  defineError,
  defineObject,
  defineText,
} from '../../schemas/common.js';
import {
  awardSchema,
  giftCardSchema,
  owedPayoutSchema,
  payoutTotalSchema,
  sentGiftCardSchema,
} from '../../schemas/giftCard.js';
import { definePage, definePageQuery } from '../../schemas/paging.js';
import { idParamsSchema } from '../../schemas/urlParameters.js';

const tags = ['Team: payouts'];

export async function registerPayoutRoutes(app) {
  app.get('/admin/payouts', {
    schema: {
      tags,
      summary: 'List the owed payouts, or those that lack an email address, in order of enrolment',
      querystring: definePageQuery({ hasEmail: { ...booleanSchema, default: true } }),
      response: { 200: definePage('payouts', owedPayoutSchema) },
    },
    handler: getPayouts,
  });

  app.get('/admin/payouts/totals', {
    schema: {
      tags,
      summary: 'Sum what is owed by country and currency',
      response: { 200: defineObject({ totals: defineArray(payoutTotalSchema) }) },
    },
    handler: getPayoutTotals,
  });

  app.post('/admin/participants/:id/gift-cards', {
    schema: {
      tags,
      summary: 'Record a gift card and mail it; after a 502 it is recorded and unsent',
      params: idParamsSchema,
      body: defineObject({
        awards: { ...defineArray(awardSchema), minItems: 1 },
        giftCardCode: defineText(MAX_GIFT_CARD_CODE_LENGTH),
      }),
      response: {
        201: giftCardSchema,
        409: defineError('award_not_owed', 'gift_card_code_used'),
        502: defineError('mail_gateway_failed'),
      },
    },
    handler: postGiftCard,
  });

  app.post('/admin/gift-cards/:id/send', {
    schema: {
      tags,
      summary: "Mail a recorded card again, to the participant's current address",
      params: idParamsSchema,
      response: {
        200: giftCardSchema,
        409: defineError('award_not_owed', 'payout_email_missing'),
        502: defineError('mail_gateway_failed'),
      },
    },
    handler: sendGiftCard,
  });

  app.get('/admin/gift-cards', {
    schema: {
      tags,
      summary: 'List the sent cards, newest first',
      querystring: definePageQuery(),
      response: { 200: definePage('giftCards', sentGiftCardSchema) },
    },
    handler: getSentGiftCards,
  });

  app.get('/admin/gift-cards.csv', {
    schema: { tags, summary: 'Download the sent cards, without their codes' },
    handler: getGiftCardCsv,
  });
}
