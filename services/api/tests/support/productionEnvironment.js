export const PRODUCTION_ENVIRONMENT = {
  DATABASE_URL: 'postgres://nosenote@localhost/nosenote',
  PHOTO_DIRECTORY: '/var/lib/nosenote/photos',
  ACCESS_TOKEN_SECRET: '3f9a1c7e5b2d8046af13c97e6b5d2084',
  HASH_SECRET: '8c2e6a0f4d1b9357ec28a60f3d4b1975',
  STUDY_ORGANISATION: 'Test organisation',
  STUDY_CONTACT_EMAIL: 'team@nosenote.example',
  KANNEL_URL: 'http://127.0.0.1:13013',
  KANNEL_USERNAME: 'nosenote',
  KANNEL_PASSWORD: 'kannel-password',
  SMS_SENDER: 'Nosenote',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Nosenote <team@nosenote.example>',
};
